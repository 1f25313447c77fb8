import type { Language } from '@/services/model/appSettings';
import type { DecimalMark } from '@/utils/parseNumber';

interface Locale {
  /** The BCP 47 tag for plurals, numbers and dates. */
  tag: string;
  /** The language's name in itself. */
  name: string;
  decimalMark: DecimalMark;
  dayAndMonth: Intl.DateTimeFormatOptions;
}

const NAMED_MONTH = { day: 'numeric', month: 'short' } as const;
/** CLDR renders `NAMED_MONTH` in pt-PT as `4/01`, with only the month padded. */
const NUMERIC_MONTH = { day: '2-digit', month: '2-digit' } as const;

export const LOCALES: Record<Language, Locale> = {
  pt: { tag: 'pt-PT', name: 'Português', decimalMark: ',', dayAndMonth: NUMERIC_MONTH },
  en: { tag: 'en-GB', name: 'English', decimalMark: '.', dayAndMonth: NAMED_MONTH },
  es: { tag: 'es-ES', name: 'Español', decimalMark: ',', dayAndMonth: NAMED_MONTH },
  fr: { tag: 'fr-FR', name: 'Français', decimalMark: ',', dayAndMonth: NAMED_MONTH },
};
