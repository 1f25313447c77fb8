import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViewSize } from '@/hooks/drawing/useViewSize';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeBar } from '@/services/drawing/bar/describeBar';
import { drawBar, drawCutPointer, POINTER_HEIGHT } from '@/services/drawing/bar/drawBar';
import type { Program } from '@/services/model/plan';

import { ShapeView } from './ShapeView';

interface BarDrawingProps {
  program: Program;
  /** The length that fills the width. The bars of one plan share it. */
  scaleLengthMm: number;
  height?: number;
  completedCutCount?: number;
  /** Adds a row under the bar, with a pointer at this cut. */
  currentCutIndex?: number;
}

export const BarDrawing = memo(function BarDrawing({
  program,
  scaleLengthMm,
  height = 40,
  completedCutCount,
  currentCutIndex,
}: BarDrawingProps): ReactElement {
  const localizer = useLocalizer();
  const [{ width }, measuredViewProps] = useViewSize();
  const options = { width, height, scaleLengthMm, completedCutCount };
  const hasPointer = currentCutIndex !== undefined;

  return (
    <View
      {...measuredViewProps}
      accessible
      role="img"
      aria-label={describeBar(program, localizer, completedCutCount)}
      style={[styles.frame, { height: hasPointer ? height + POINTER_HEIGHT : height }]}
    >
      {width > 0 && (
        <View style={styles.content}>
          <View style={styles.bar}>
            <ShapeView drawing={drawBar(program, options)} />
          </View>
          {hasPointer && <ShapeView drawing={drawCutPointer(program, currentCutIndex, options)} />}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
  // Out of the flow, so that the last drawing never keeps the frame from shrinking.
  content: { position: 'absolute', alignItems: 'flex-start' },
  bar: { borderRadius: 5, overflow: 'hidden' },
});
