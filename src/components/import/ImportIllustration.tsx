import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/components/ui/theme';
import { getPieceColor } from '@/services/model/pieceColors';

const SHEET_PATH = 'M6 0h28l14 14v40a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6V6a6 6 0 0 1 6-6z';
const SHEET_TRANSFORMS = [
  'translate(34 14) rotate(-9)',
  'translate(96 2)',
  'translate(159 6) rotate(9)',
];
const PIECE_PATHS = ['M0 104h84v26H0z', 'M87 104h70l-12 26H87z', 'M160 104h52v26h-64z'];

/** Three files above a bar that holds their pieces. */
export function ImportIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={240} height={130}>
        {SHEET_TRANSFORMS.map((transform, index) => (
          <G key={transform} transform={transform}>
            <Path
              d={SHEET_PATH}
              fill={colors.surface}
              stroke={colors.inputBorder}
              strokeWidth={1.5}
            />
            <Rect x={9} y={20} width={30} height={9} rx={2} fill={getPieceColor(index)} />
            <Path
              d="M10 38h28M10 47h18"
              stroke={colors.border}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </G>
        ))}
        <Path
          d="M120 73v20m-7-7l7 7l7-7"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {PIECE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={getPieceColor(index)} />
        ))}
        <Rect x={215} y={104} width={25} height={26} fill={colors.border} />
      </Svg>
    </View>
  );
}
