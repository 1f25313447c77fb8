import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { hasAngledEnd } from '@/services/model/angles';
import type { Piece } from '@/services/model/piece';
import { getLongestStockLength } from '@/services/model/stock';
import { isTooLong } from '@/services/planning/programs/barFit';
import type { PieceGroup } from '@/services/planning/project/pieceList';
import { getPieceQuantities, type PieceQuantities } from '@/services/planning/totals/quantities';

import { formatEndAngles } from './formatEndAngles';

export interface PieceDescription {
  status: 'NORMAL' | 'LOCKED' | 'TOO_LONG' | 'AVAILABLE' | 'CUT';
  /** The line under the mark. */
  detail: string;
}

function describeQuantities(quantities: PieceQuantities, { t }: Localizer): PieceDescription {
  const { plannedQuantity, completedQuantity, unplannedQuantity } = quantities;
  const pendingQuantity = plannedQuantity - completedQuantity;
  const detail = joinDetails(
    completedQuantity > 0 && t('pieces.row.cut', { count: completedQuantity }),
    pendingQuantity > 0 && t('pieces.row.planned', { count: pendingQuantity }),
    unplannedQuantity > 0 && t('pieces.row.available', { count: unplannedQuantity }),
  );
  if (unplannedQuantity > 0) return { status: 'AVAILABLE', detail };
  return { status: pendingQuantity === 0 ? 'CUT' : 'NORMAL', detail };
}

export function describePiece(
  piece: Piece,
  group: PieceGroup,
  localizer: Localizer,
): PieceDescription {
  const { t, formatLength, formatMaterial } = localizer;
  const { stockItems } = group.material;
  if (piece.isLocked) return { status: 'LOCKED', detail: t('common.unplannedReasons.LOCKED') };

  const quantities = getPieceQuantities(piece, group.plan);
  // A remnant can hold a piece that is longer than every new bar.
  if (quantities.unplannedQuantity > 0 && isTooLong(piece.lengthMm, stockItems, group.saw)) {
    const length = formatLength(getLongestStockLength(stockItems));
    return { status: 'TOO_LONG', detail: t('pieces.row.tooLong', { length }) };
  }

  const angles = hasAngledEnd(piece.angles) && formatEndAngles(piece.angles, localizer);
  if (!group.plan) return { status: 'NORMAL', detail: joinDetails(formatMaterial(piece), angles) };
  const { status, detail } = describeQuantities(quantities, localizer);
  return { status, detail: joinDetails(detail, angles) };
}
