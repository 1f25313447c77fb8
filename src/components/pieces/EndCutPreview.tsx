import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { TOUCH_TARGET, useColors } from '@/components/ui/theme';

const WIDTH = 88;
const HALF_DEPTH = 10;
const MAX_LEAN = 20;
const START_X = MAX_LEAN + 1;
const END_X = WIDTH - START_X;

interface EndCutPreviewProps {
  startDeg: number;
  endDeg: number;
}

/** Returns how far the top of a cut line lies to the left of its middle. */
function getLean(angleDeg: number): number {
  const lean = HALF_DEPTH * Math.tan((angleDeg * Math.PI) / 180);
  return Math.max(-MAX_LEAN, Math.min(MAX_LEAN, lean));
}

/** A short piece that shows which way the sign of each angle turns its cut. */
export function EndCutPreview({ startDeg, endDeg }: EndCutPreviewProps): ReactElement {
  const colors = useColors();
  const corners = [
    [START_X - getLean(startDeg), -HALF_DEPTH],
    [END_X - getLean(endDeg), -HALF_DEPTH],
    [END_X + getLean(endDeg), HALF_DEPTH],
    [START_X + getLean(startDeg), HALF_DEPTH],
  ];
  return (
    <View aria-hidden>
      <Svg
        width={WIDTH}
        height={TOUCH_TARGET}
        viewBox={`0 ${-TOUCH_TARGET / 2} ${WIDTH} ${TOUCH_TARGET}`}
      >
        <Polygon
          points={corners.join(' ')}
          fill={colors.steel}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
