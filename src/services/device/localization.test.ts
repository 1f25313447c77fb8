import { localization } from './localization';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'pt' }, { languageCode: null }, { languageCode: 'en' }],
}));

test('lists the known language codes in order of preference', () => {
  expect(localization.getPreferredLanguageCodes()).toEqual(['pt', 'en']);
});
