import en from './en.json';
import { localizeField, resolveLanguage } from './languages';
import zhHant from './zh-Hant.json';

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  );
}

function listKeys(messages) {
  return listEntries(messages)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(messages) {
  const placeholders = listEntries(messages).flatMap(([key, text]) =>
    (text.match(/{{\w+/g) ?? []).map((placeholder) => `${key} ${placeholder}`)
  );
  return new Set(placeholders);
}

test('both locale files have the same keys', () => {
  expect(listKeys(zhHant)).toEqual(listKeys(en));
});

test('both locale files have the same placeholders', () => {
  expect(listPlaceholders(zhHant)).toEqual(listPlaceholders(en));
});

test.each([
  [['zh'], 'zh-Hant'],
  [['yue'], 'zh-Hant'],
  [['en', 'zh'], 'en'],
  [['ko', 'zh'], 'zh-Hant'],
  [['fr'], 'en'],
])('a phone that prefers %j gets %s', (languageCodes, expectedLanguage) => {
  const deviceLocales = languageCodes.map((languageCode) => ({ languageCode }));

  expect(resolveLanguage('system', deviceLocales)).toBe(expectedLanguage);
});

test('the language setting overrides the phone', () => {
  expect(resolveLanguage('en', [{ languageCode: 'zh' }])).toBe('en');
});

test('a record without a translation keeps its original text', () => {
  expect(localizeField({ name: 'Wo Mei', translations: {} }, 'name', 'zh-Hant')).toBe('Wo Mei');
});
