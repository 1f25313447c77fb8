import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { areAnglesEqual } from '@/services/model/angles';
import { countHoles } from '@/services/model/machining';
import { isSameMaterial } from '@/services/model/material';
import type { NewPiece } from '@/services/model/piece';
import { sumBy } from '@/utils/collections';

const MAX_NAMED_PROFILE_COUNT = 2;

export function sumQuantities(pieces: readonly NewPiece[]): number {
  return sumBy(pieces, ({ quantity }) => quantity);
}

/** `34 pieces · IPE200, HEA160`. A file of one row also shows its weight and holes. */
export function describeFilePieces(pieces: readonly NewPiece[], localizer: Localizer): string {
  const { t, formatWeightPerLength } = localizer;
  const profiles = [...new Set(pieces.map(({ profile }) => profile))].filter(Boolean);
  const { weightPerMetreKg = null, machining = [] } = pieces.length === 1 ? pieces[0] : {};
  const holeCount = countHoles(machining);
  return joinDetails(
    t('common.pieces', { count: sumQuantities(pieces) }),
    profiles.length > MAX_NAMED_PROFILE_COUNT
      ? t('common.profiles', { count: profiles.length })
      : profiles.join(', '),
    weightPerMetreKg !== null && formatWeightPerLength(weightPerMetreKg),
    holeCount > 0 && t('importing.holes', { count: holeCount }),
  );
}

/** Lists what differs between the project's row and the imported one, a line for each difference. */
export function describeChanges(before: NewPiece, after: NewPiece, localizer: Localizer): string[] {
  const { t, formatLengthWithUnit, formatMaterial } = localizer;
  const describe = (
    field: 'length' | 'quantity' | 'profile',
    format: (piece: NewPiece) => string,
  ): string =>
    t('importing.changes.value', {
      field: t(`common.${field}`),
      before: format(before),
      after: format(after),
    });

  return [
    before.lengthMm !== after.lengthMm &&
      describe('length', (piece) => formatLengthWithUnit(piece.lengthMm)),
    before.quantity !== after.quantity && describe('quantity', (piece) => String(piece.quantity)),
    !isSameMaterial(before, after) && describe('profile', formatMaterial),
    !areAnglesEqual(before.angles, after.angles) && t('importing.changes.angles'),
    JSON.stringify(before.machining) !== JSON.stringify(after.machining) &&
      t(
        after.machining.length > 0
          ? 'importing.changes.machining'
          : 'importing.changes.noMachining',
      ),
  ].filter((change) => change !== false);
}
