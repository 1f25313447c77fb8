import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useColors } from '@/components/ui/theme';
import { REDRAW_DISTANCE_FRACTION, useZoom } from '@/hooks/drawing/useZoom';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Drawing, Size } from '@/services/drawing/shapes/types';
import { getZoomLimits, getZoomRegion, type Zoom } from '@/services/drawing/zoom';

import { ShapeView } from './ShapeView';

const BUTTON_ZOOM_FACTOR = 2;

interface LayerProps {
  drawing: Drawing;
  viewport: Size;
}

/**
 * An SVG view is a bitmap, which blurs when it is scaled and would exhaust memory at the zoomed
 * size. This layer draws only what is in view, and undoes `zoom` so that it maps pixel to pixel.
 */
function SharpLayer({ drawing, viewport, zoom }: LayerProps & { zoom: Zoom }): ReactElement {
  const margin = Math.round(REDRAW_DISTANCE_FRACTION * Math.min(viewport.width, viewport.height));
  const size = { width: viewport.width + 2 * margin, height: viewport.height + 2 * margin };
  const style = {
    ...size,
    top: -margin,
    left: -margin,
    backgroundColor: useColors().surface,
    transform: [{ scale: 1 / zoom.scale }, { translateX: -zoom.x }, { translateY: -zoom.y }],
  };
  return (
    <View style={[styles.sharpLayer, style]}>
      <ShapeView
        drawing={drawing}
        size={size}
        region={getZoomRegion(drawing, viewport, zoom, size)}
      />
    </View>
  );
}

/** A drawing with its zoom buttons under it. Give it a new `key` when either size changes. */
export function ZoomableDrawing({
  drawing,
  viewport,
  label,
}: LayerProps & { label: string }): ReactElement {
  const { t } = useLocalizer();
  const [limits] = useState(() => getZoomLimits(drawing, viewport));
  const { liveZoom, settledZoom, gesture, zoomBy } = useZoom(limits);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const isZoomed = settledZoom.scale > 1;

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} style={[styles.viewport, viewport]}>
          <Animated.View style={[viewport, zoomStyle]}>
            <ShapeView drawing={drawing} size={limits.viewport} />
            {isZoomed && <SharpLayer drawing={drawing} viewport={viewport} zoom={settledZoom} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row>
        <IconButton
          icon={ZoomOut}
          label={t('drawing.zoomOut')}
          disabled={!isZoomed}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('drawing.zoomIn')}
          disabled={settledZoom.scale >= limits.maxScale}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  sharpLayer: { position: 'absolute' },
});
