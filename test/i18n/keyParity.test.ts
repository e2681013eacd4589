import { readdirSync } from 'node:fs';
import path from 'node:path';

import { languageNames, resources } from '@/i18n/resources';

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/i18n/locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listStrings(value, keyPath = []) {
  if (typeof value === 'string') return [[keyPath.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => listStrings(child, [...keyPath, key]));
}

/** Maps each key to its placeholders. A plural counts once, by its `other` form. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listStrings(resources[language])
      .filter(([key]) => !PLURAL_SUFFIX.test(key) || key.endsWith('_other'))
      .map(([key, text]) => [key, [...new Set(text.match(/\{\{.+?\}\}/g))].sort()]),
  );
}

test('every locale directory is registered and named', () => {
  const directories = readdirSync(LOCALES_DIRECTORY).sort();

  expect(Object.keys(resources).sort()).toEqual(directories);
  expect(Object.keys(languageNames).sort()).toEqual(directories);
});

describe.each(Object.keys(resources))('%s', (language) => {
  const strings = listStrings(resources[language]);

  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  // i18next falls back to English, not to `other`, when the form of a category is missing.
  test('has every CLDR plural category for every plural', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const keys = strings.map(([key]) => key);
    const expectedKeys = keys
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );

    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });

  test('has no empty string', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
