import fs from 'node:fs';
import { join } from 'node:path';

import { en } from './en';
import { ja } from './ja';

const SOURCE_DIRECTORY = join(__dirname, '..');

const ERROR_CODE_PATTERNS = [
  /(?:AppError|createArchiveError)\(\s*'(\w+)'/g,
  /errorCode(?::| = .*:) '(\w+)'/g,
  /(?:return|[?:]) '(amount(?!Yen)[A-Z]\w+)'/g,
  // The last argument of a schema's validation action.
  /(?:\bv\.(?!literal|optional|variant)\w+|rejectEmpty)\((?:(?:[^()]|\((?:[^()]|\([^()]*\))*\))*,)?\s*'(\w+)',?\s*\)/g,
];

function listEntries(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(entries) {
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

/** The first group of each match of `patterns` in the app's source. */
function searchSource(patterns) {
  const sources = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /(?<!\.test)\.jsx?$/.test(path))
    .map(path => fs.readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'));
  const matches = patterns.flatMap(pattern =>
    sources.flatMap(source => [...source.matchAll(pattern)]),
  );
  return [...new Set(matches.map(match => match[1]))];
}

const listKeys = entries => entries.map(([key]) => key).sort();

// Japanese has one plural form, `_other`.
const englishEntries = listEntries(en).filter(([key]) => !key.endsWith('_one'));
const japaneseEntries = listEntries(ja);

it('has the same keys in both languages', () => {
  expect(listKeys(japaneseEntries)).toEqual(listKeys(englishEntries));
});

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(japaneseEntries)).toEqual(
    getPlaceholdersByKey(englishEntries),
  );
});

it('has a singular for each English plural', () => {
  const listStems = suffix =>
    listKeys(listEntries(en))
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

it('has every key that the source passes to t() as a literal', () => {
  const keys = listKeys(englishEntries).map(key => key.replace(/_other$/, ''));
  const sectionNames = Object.keys(en).join('|');

  const usedKeys = searchSource([
    new RegExp(`\\bt\\(\\s*'((?:${sectionNames})\\.[\\w.]+)'`, 'g'),
  ]);

  const hasKey = usedKey =>
    keys.some(key => key === usedKey || key.startsWith(`${usedKey}.`));
  expect(usedKeys).toContain('record.noRecord');
  expect(usedKeys.filter(usedKey => !hasKey(usedKey))).toEqual([]);
});

it('has a message for exactly the error codes in the source', () => {
  // `unexpected` and `unreadable` are the messages for an error without a code.
  const { unexpected, unreadable, ...messageByCode } = {
    ...en.errors,
    ...en.databaseError,
  };

  expect(searchSource(ERROR_CODE_PATTERNS).sort()).toEqual(
    Object.keys(messageByCode).sort(),
  );
});
