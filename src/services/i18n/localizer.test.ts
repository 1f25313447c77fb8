import { createDefaultSettings } from '@/services/model/appSettings';

import { createLocalizer } from './localizer';

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test('starts in the first supported language of the device', () => {
  expect(createDefaultSettings(['de', 'fr', 'en']).language).toBe('fr');
});

describe('plurals without Intl.PluralRules and Intl.Locale, as on Hermes', () => {
  const { PluralRules, Locale } = Intl;
  beforeAll(() => {
    delete Intl.PluralRules;
    delete Intl.Locale;
    jest.resetModules();
  });
  afterAll(() => {
    Object.assign(Intl, { PluralRules, Locale });
  });

  test.each([
    ['en', 0, '0 bars'],
    ['en', 1, '1 bar'],
    ['fr', 0, '0 barre'],
    ['fr', 2, '2 barres'],
    ['fr', 1000000, '1000000 barres'],
    ['pt', 0, '0 barras'],
    ['pt', 1, '1 barra'],
    ['es', 2, '2 barras'],
  ])('%s words %d as "%s"', (language, count, expected) => {
    const { t } = jest.requireActual('./localizer').createLocalizer(language, 'MILLIMETRES');
    expect(t('common.bars', { count })).toBe(expected);
  });
});

test.each([
  ['en', 'MILLIMETRES', 12000, '12000'],
  ['fr', 'MILLIMETRES', 1250.5, '1250,5'],
  ['en', 'INCHES', 701.675, '27 5/8"'],
  ['en', 'FEET_AND_INCHES', 3810, `12'-6"`],
  ['en', 'FEET_AND_INCHES', 6000, `≈19'-8 1/4"`],
])('%s in %s formats %d mm as %s', (language, unitSystem, lengthMm, expected) => {
  expect(createLocalizer(language, unitSystem).formatLength(lengthMm)).toBe(expected);
});

test.each([
  ['en', '€', '€4,327.68'],
  ['en', 'CHF', 'CHF 4,327.68'],
  ['fr', '€', '4 327,68 €'],
])('%s formats money in %s as %s', (language, currency, expected) => {
  const { formatMoney } = createLocalizer(language, 'MILLIMETRES');
  expect(normalizeSpaces(formatMoney(4327.68, currency))).toBe(expected);
});

test.each([
  ['en', '4 Jan 2027'],
  ['pt', '04/01/2027'],
  ['fr', '4 janv. 2027'],
])('%s formats a date as %s', (language, expected) => {
  const { formatDate } = createLocalizer(language, 'MILLIMETRES');
  expect(formatDate('2027-01-04T12:00:00')).toBe(expected);
});

test('formats weights in pounds with imperial units', () => {
  const { formatWeight, formatWeightPerLength } = createLocalizer('en', 'INCHES');
  expect(normalizeSpaces(formatWeight(1000))).toBe('2,205 lb');
  expect(normalizeSpaces(formatWeightPerLength(38.692))).toBe('26 lb/ft');
});
