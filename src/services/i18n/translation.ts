// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt-PT.js';
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/services/model/appSettings';

import { type Catalogue, en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export type Translate = TFunction;

/**
 * Each code names its plural data exactly. For any other code the polyfill looks for the best
 * match with Intl.Locale, which Hermes lacks too.
 */
export const CATALOGUE_CODES: Record<Language, string> = {
  pt: 'pt-PT',
  en: 'en',
  es: 'es',
  fr: 'fr',
};

/** Romance languages have a plural category for exact millions, which reads like `other` here. */
function addManyForms(messages: object): object {
  return Object.fromEntries(
    Object.entries(messages).flatMap(([key, value]) =>
      typeof value === 'object'
        ? [[key, addManyForms(value)]]
        : [
            [key, value],
            [key.replace(/_other$/, '_many'), value],
          ],
    ),
  );
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    [CATALOGUE_CODES.pt]: { translation: addManyForms(pt) },
    [CATALOGUE_CODES.en]: { translation: en },
    [CATALOGUE_CODES.es]: { translation: addManyForms(es) },
    [CATALOGUE_CODES.fr]: { translation: addManyForms(fr) },
  },
  lng: CATALOGUE_CODES.en,
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  // React Native shows text as text, and the HTML templates escape whole messages.
  interpolation: { escapeValue: false },
});
