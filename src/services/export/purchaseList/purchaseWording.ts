// Phrases that the order list has on screen and in its documents.
import { truncateText } from '@/services/drawing/shapes/text';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type {
  PurchaseEntry,
  PurchaseList,
  Shortfall,
} from '@/services/planning/totals/purchaseList';
import type { Valuation } from '@/services/planning/totals/valuation';

import { formatBars, formatValuation } from '../wording';

const MAX_MARK_LIST_LENGTH = 80;

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** `3,763 kg · €4,327.68`, or as much of it as is known. */
export function describeValuation(
  valuation: Valuation,
  currency: string,
  localizer: Localizer,
): string {
  const { weight, cost } = formatValuation(valuation, currency, localizer);
  return joinDetails(weight, cost);
}

export function describeShortfall({ reason, pieceCount }: Shortfall, { t }: Localizer): string {
  return reason === 'NO_PLAN' || reason === 'AVAILABLE'
    ? t(`purchaseList.shortfalls.${reason}`, { count: pieceCount })
    : t(`results.unplanned.${reason}`, { count: pieceCount });
}

export function formatShortfallMarks({ marks }: Shortfall): string {
  return truncateText(marks.join(', '), MAX_MARK_LIST_LENGTH);
}

export function listEntryRemnants({ remnants }: PurchaseEntry, localizer: Localizer): string[] {
  return remnants.map(({ barCount, lengthMm }) => formatBars(barCount, lengthMm, localizer));
}

/** One phrase for each reason why the bars of `entry` may not be what the job needs. */
export function listEntryWarnings(entry: PurchaseEntry, localizer: Localizer): string[] {
  const warnings = entry.shortfalls.map((shortfall) =>
    joinDetails(describeShortfall(shortfall, localizer), formatShortfallMarks(shortfall)),
  );
  return entry.isOutOfDate ? [localizer.t('purchaseList.outOfDate'), ...warnings] : warnings;
}

/** Says what the totals leave out. Empty when they cover the whole job. */
export function describeCoverage(list: PurchaseList, { t }: Localizer): string {
  const { uncoveredPieceCount, outOfDateCount } = list;
  return joinSentences(
    uncoveredPieceCount > 0 && t('purchaseList.uncoveredPieces', { count: uncoveredPieceCount }),
    outOfDateCount > 0 && t('purchaseList.outOfDatePlans', { count: outOfDateCount }),
  );
}

/** Says which sum lacks a value. Empty when none does. */
export function describeMissingValues(list: PurchaseList, { t }: Localizer): string {
  const entries = list.entries.filter(({ lines }) => lines.length > 0);
  const unweighedCount = entries.filter(({ weightKg }) => weightKg === null).length;
  const unpricedCount = entries.filter(({ cost }) => cost === null).length;
  if (list.isCostIncomplete && unpricedCount === unweighedCount) {
    return t('purchaseList.bothIncomplete', { count: unpricedCount });
  }
  return joinSentences(
    list.isWeightIncomplete && t('purchaseList.weightIncomplete', { count: unweighedCount }),
    list.isCostIncomplete && t('purchaseList.costIncomplete', { count: unpricedCount }),
  );
}

/** Everything that a reader of the totals has to know before ordering. */
export function describeCaveats(list: PurchaseList, localizer: Localizer): string {
  const count = list.startedBarCount;
  return joinSentences(
    describeCoverage(list, localizer),
    describeMissingValues(list, localizer),
    count > 0 && localizer.t('purchaseList.startedBars', { count }),
  );
}
