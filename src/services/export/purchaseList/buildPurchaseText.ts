import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Project } from '@/services/model/project';
import type { PurchaseEntry, PurchaseList } from '@/services/planning/totals/purchaseList';

import type { ExportContext } from '../document';
import { formatBars } from '../wording';

import {
  describeCaveats,
  describeValuation,
  listEntryRemnants,
  listEntryWarnings,
} from './purchaseWording';

/** One paragraph for each material that has items. */
function listParagraphs(
  { entries }: PurchaseList,
  listItems: (entry: PurchaseEntry, localizer: Localizer) => string[],
  localizer: Localizer,
): string[] {
  return entries.flatMap((entry) => {
    const items = listItems(entry, localizer).map((item) => `- ${item}`);
    return items.length > 0 ? [localizer.formatMaterial(entry.material), ...items].join('\n') : [];
  });
}

function addTitle(title: string, paragraphs: string[]): string[] {
  return paragraphs.length > 0 ? [title.toUpperCase(), ...paragraphs] : [];
}

/** The body of an email or a chat message, so it relies on no column alignment. */
export function buildPurchaseText(
  { name, settings: { currency } }: Project,
  list: PurchaseList,
  { localizer, timestamp }: ExportContext,
): string {
  const { t, formatProjectName, formatDate } = localizer;
  const listBars = ({ lines }: PurchaseEntry): string[] =>
    lines.map((line) =>
      joinDetails(
        formatBars(line.barCount, line.lengthMm, localizer),
        describeValuation(line, currency, localizer),
      ),
    );
  const totals = joinDetails(
    t('common.bars', { count: list.barCount }),
    describeValuation(list, currency, localizer),
  );
  const paragraphs = [
    joinDetails(t('purchaseList.title'), formatProjectName(name), formatDate(timestamp)),
    ...listParagraphs(list, listBars, localizer),
    t('purchaseList.totalLine', { totals }),
    describeCaveats(list, localizer),
    ...addTitle(t('purchaseList.notToOrder'), listParagraphs(list, listEntryRemnants, localizer)),
    ...addTitle(t('purchaseList.notCovered'), listParagraphs(list, listEntryWarnings, localizer)),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
