import type { Localizer } from '@/services/i18n/localizer';
import type { Material } from '@/services/model/material';
import type { Project } from '@/services/model/project';
import type { PurchaseLine, PurchaseList } from '@/services/planning/totals/purchaseList';

import { type CsvColumn, formatCsvLength, protectText, serializeCsv } from '../csv';
import { formatStockUsages } from '../wording';

import { describeCaveats, listEntryWarnings } from './purchaseWording';

type PurchaseRow = Partial<Material & PurchaseLine & { note: string }>;

/** Only the rows above the total have a bar count, so nothing else can be ordered by mistake. */
function listRows(list: PurchaseList, localizer: Localizer): PurchaseRow[] {
  const { t } = localizer;
  const lineRows = list.entries.flatMap(({ material, lines }) =>
    lines.map((line) => ({ ...material, ...line })),
  );
  const noteRows = list.entries.flatMap((entry) => {
    const bars = formatStockUsages(entry.remnants, localizer);
    const rackNotes = bars ? [`${t('purchaseList.notToOrder')} (${bars})`] : [];
    const notes = [...rackNotes, ...listEntryWarnings(entry, localizer)];
    return notes.map((note) => ({ ...entry.material, note }));
  });
  const totalRow = {
    ...list,
    profile: t('purchaseList.total'),
    note: describeCaveats(list, localizer),
  };
  return [...lineRows, totalRow, ...noteRows];
}

export function buildPurchaseCsv(
  project: Project,
  list: PurchaseList,
  localizer: Localizer,
): string {
  const { t, units, formatNumber } = localizer;
  const costColumn: CsvColumn<PurchaseRow> = [
    `${t('common.cost')} (${project.settings.currency})`,
    ({ cost = null }) => (cost === null ? '' : formatNumber(cost, 2)),
  ];
  const columns: CsvColumn<PurchaseRow>[] = [
    [t('common.profile'), ({ profile = '' }) => protectText(profile)],
    [t('common.grade'), ({ grade = '' }) => protectText(grade)],
    [
      `${t('report.stockLength')} (${units.lengthSymbol})`,
      ({ lengthMm }) => (lengthMm ? formatCsvLength(lengthMm, localizer) : ''),
    ],
    [t('report.bars'), ({ barCount }) => barCount ?? ''],
    [
      `${t('common.weight')} (${units.weight.symbol})`,
      ({ weightKg }) => (weightKg ? formatNumber(weightKg / units.weight.factor, 2) : ''),
    ],
    ...(list.cost === null ? [] : [costColumn]),
    [t('purchaseList.note'), ({ note = '' }) => note],
  ];
  return serializeCsv(columns, listRows(list, localizer), localizer);
}
