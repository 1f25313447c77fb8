// The phone has Intl and the VM of hermes-engine-cli does not. This stands in for the part that
// documents use, in en-GB only.

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec'.split(' ');

class NumberFormat {
  format: (value: number) => string;

  constructor(_locale: string, { maximumFractionDigits }: Intl.NumberFormatOptions) {
    this.format = (value) =>
      value.toFixed(maximumFractionDigits).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  }
}

class DateTimeFormat {
  format(date: Date): string {
    return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
  }
}

function getCanonicalLocales(locales: string | string[]): string[] {
  return [locales].flat();
}

if (typeof Intl === 'undefined') {
  Object.assign(globalThis, { Intl: { NumberFormat, DateTimeFormat, getCanonicalLocales } });
}

export {};
