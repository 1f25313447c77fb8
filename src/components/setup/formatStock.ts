import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { StockItem } from '@/services/model/stock';

/** `12000 mm · 6000 mm ×4`. */
export function formatStock(stockItems: readonly StockItem[], localizer: Localizer): string {
  const itemTexts = stockItems.map(({ lengthMm, quantity }) => {
    const length = localizer.formatLengthWithUnit(lengthMm);
    return quantity === null ? length : `${length} ×${quantity}`;
  });
  return joinDetails(...itemTexts);
}
