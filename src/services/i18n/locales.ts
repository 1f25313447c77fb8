import type { Language } from '@/services/model/appSettings';
import type { DecimalMark } from '@/utils/parseNumber';

interface Locale {
  /** The BCP 47 tag for plurals, numbers and dates. */
  tag: string;
  /** The language's name in itself. */
  name: string;
  decimalMark: DecimalMark;
}

export const LOCALES: Record<Language, Locale> = {
  pt: { tag: 'pt-PT', name: 'Português', decimalMark: ',' },
  en: { tag: 'en-GB', name: 'English', decimalMark: '.' },
  es: { tag: 'es-ES', name: 'Español', decimalMark: ',' },
  fr: { tag: 'fr-FR', name: 'Français', decimalMark: ',' },
};
