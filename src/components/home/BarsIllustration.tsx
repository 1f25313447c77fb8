import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { Column } from '@/components/ui/Flex';
import { SPACING } from '@/components/ui/theme';
import { SQUARE_ENDS } from '@/services/model/angles';
import type { Program } from '@/services/model/plan';
import { createBarGroup } from '@/services/planning/programs/bars';

const STOCK_LENGTH_MM = 6000;

/** Indexed by colour. */
const PIECE_LENGTHS_MM = [2720, 2090, 1620, 1160, 590];

function createProgram(colorIndices: number[]): Program {
  return {
    stockLengthMm: STOCK_LENGTH_MM,
    saw: { kerfMm: 3, trimMm: 0, clampMm: 0, minRemnantMm: 0 },
    cutRuns: colorIndices.map((colorIndex) => ({
      pieceId: String(colorIndex),
      mark: '',
      colorIndex,
      lengthMm: PIECE_LENGTHS_MM[colorIndex],
      angles: SQUARE_ENDS,
      count: 1,
      rejection: null,
    })),
    barGroups: [createBarGroup(1, null)],
    isAtSaw: false,
  };
}

const PROGRAMS = [
  [0, 1, 3],
  [1, 1, 4, 4, 4],
  [2, 3, 3, 4],
].map(createProgram);

export function BarsIllustration(): ReactElement {
  return (
    <Column aria-hidden gap="sm" style={styles.illustration}>
      {PROGRAMS.map((program, index) => (
        <BarDrawing key={index} program={program} scaleLengthMm={STOCK_LENGTH_MM} height={30} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', maxWidth: 280, marginBottom: SPACING.md },
});
