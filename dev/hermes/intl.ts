// The part of Intl that the localizer uses, in en-GB only. This file runs inside the VM.

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec'.split(' ');

export class NumberFormat {
  format: (value: number) => string;

  constructor(_locale: string, { maximumFractionDigits }: Intl.NumberFormatOptions) {
    this.format = (value) =>
      value.toFixed(maximumFractionDigits).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  }
}

export class DateTimeFormat {
  format(date: Date): string {
    return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
  }
}

export function getCanonicalLocales(locales: string | string[]): string[] {
  return [locales].flat();
}
