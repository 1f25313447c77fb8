import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

function listMessages(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

/** A singular form may spell out its count. */
function listParameters(catalogue) {
  const entries = listMessages(catalogue).map(([key, message]) => [
    key,
    new Set((message.match(/{{\w+}}/g) ?? []).filter((name) => name !== '{{count}}')),
  ]);
  return Object.fromEntries(entries);
}

describe.each(Object.entries({ pt, es, fr }))('the %s catalogue', (_, catalogue) => {
  test('has the keys and parameters of the English one', () => {
    expect(listParameters(catalogue)).toEqual(listParameters(en));
  });

  test('repeats no English phrase', () => {
    const englishMessages = new Map(listMessages(en));
    const repeatedPhrases = listMessages(catalogue).filter(
      ([key, message]) => message === englishMessages.get(key) && /[a-z]{2} [a-z]{2}/.test(message),
    );
    expect(repeatedPhrases).toEqual([]);
  });
});

describe.each(Object.entries({ en, pt, es, fr }))('labels in the %s catalogue', (_, catalogue) => {
  const messages = new Map(listMessages(catalogue));

  test.each([
    ['demo.failedHint', 'home.openExample'],
    ['importing.columns.lengthRequired', 'common.length'],
    ['importing.issues.PROJECT_FILE', 'settings.title'],
    ['importing.issues.PROJECT_FILE', 'settings.openFile'],
    ['results.menu.material', 'setup.materialTitle'],
    ['results.menu.setup', 'setup.title'],
    ['results.orderList', 'purchaseList.title'],
    ['setup.barCountHint', 'setup.barCount'],
    ['transfer.errors.NOT_KERFBAR', 'home.importFiles'],
  ])('%s quotes %s exactly', (messageKey, labelKey) => {
    expect(messages.get(messageKey)).toContain(messages.get(labelKey));
  });
});

test('French punctuation has its no-break spaces', () => {
  const invalidMessages = listMessages(fr).filter(([, message]) =>
    /[^\u00A0][:;?!»]|«[^\u00A0]/.test(message),
  );
  expect(invalidMessages).toEqual([]);
});
