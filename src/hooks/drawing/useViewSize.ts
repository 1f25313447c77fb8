import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@/services/drawing/shapes/types';

interface MeasuredViewProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures a view before its first paint, so that content sized to it never appears late. */
export function useViewSize(): [Size, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  const updateSize = useCallback((measured: Size) => {
    const width = Math.round(measured.width);
    const height = Math.round(measured.height);
    setSize((current) =>
      current.width === width && current.height === height ? current : { width, height },
    );
  }, []);

  useLayoutEffect(() => {
    updateSize({ width: ref.current?.clientWidth ?? 0, height: ref.current?.clientHeight ?? 0 });
  }, [updateSize]);

  return [size, { ref, onLayout: ({ nativeEvent }) => updateSize(nativeEvent.layout) }];
}
