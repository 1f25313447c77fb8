import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/Flex';
import { type ColorName, createStyles, RADII, useColors } from '@/components/ui/theme';
import type { SectionType } from '@/services/model/section';

const SYMBOLS: Record<SectionType, { path: string; isSolid?: boolean }> = {
  I: { path: 'M8 4h8M12 4v16M8 20h8' },
  H: { path: 'M4 5.5h16M12 5.5v13M4 18.5h16' },
  U: { path: 'M16 4H8v16h8' },
  L: { path: 'M6 5v14h13' },
  T: { path: 'M5 5h14M12 5v15' },
  TUBE_RECT: { path: 'M8 5h8a3 3 0 0 1 3 3v8a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3z' },
  TUBE_ROUND: { path: 'M4 12a8 8 0 1 0 16 0a8 8 0 1 0-16 0' },
  FLAT: { path: 'M4 11h16v2H4z', isSolid: true },
  ROUND: { path: 'M6 12a6 6 0 1 0 12 0a6 6 0 1 0-12 0', isSolid: true },
  SQUARE: { path: 'M7 7h10v10H7z', isSolid: true },
  UNKNOWN: { path: 'M3 8h18v8H3zM15 8l-4 8' },
};

interface SectionIconProps {
  type: SectionType | undefined;
  size?: number;
  color?: ColorName;
}

export function SectionIcon(props: SectionIconProps): ReactElement {
  const { type = 'UNKNOWN', size = 20, color = 'text' } = props;
  const stroke = useColors()[color];
  const { path, isSolid } = SYMBOLS[type];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} stroke={stroke} strokeWidth={2.4} fill={isSolid ? stroke : 'none'} />
      </Svg>
    </View>
  );
}

/** The section symbol on a grey tile, at the start of a row. */
export function SectionTile({ type }: Pick<SectionIconProps, 'type'>): ReactElement {
  return (
    <Column align="center" justify="center" style={useStyles().tile}>
      <SectionIcon type={type} size={26} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: 44, height: 44, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
}));
