import Decimal from 'decimal.js';

export function sumDecimals<Item>(
  items: readonly Item[],
  getValue: (item: Item) => Decimal.Value,
): Decimal {
  return items.reduce((total, item) => total.plus(getValue(item)), new Decimal(0));
}
