import type { Language, UnitSystem } from '@/services/model/appSettings';
import type { Material } from '@/services/model/material';

import { createFormatter, type Formatter } from './formatter';
import { CATALOGUE_CODES, i18n, type Translate } from './translation';

/** Words and values in one language and unit system, for screens and documents alike. */
export interface Localizer extends Formatter {
  language: Language;
  unitSystem: UnitSystem;
  t: Translate;
  /** `IPE200 · S275`. */
  formatMaterial: (material: Material) => string;
  formatMark: (mark: string) => string;
  formatProjectName: (name: string) => string;
}

/** Joins the parts that are present, as in `50 pieces · 6 lengths`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createLocalizer(language: Language, unitSystem: UnitSystem): Localizer {
  const t = i18n.getFixedT(CATALOGUE_CODES[language]);
  return {
    ...createFormatter(language, unitSystem),
    language,
    unitSystem,
    t,
    formatMaterial: ({ profile, grade }) => joinDetails(profile || t('common.noProfile'), grade),
    formatMark: (mark) => mark || t('common.noMark'),
    formatProjectName: (name) => name.trim() || t('common.untitledProject'),
  };
}
