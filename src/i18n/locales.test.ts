import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/profile';

import { getTranslator } from './index';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(one|many|other)$/;
const LANGUAGES_WITH_MANY_FORM = ['it', 'es', 'fr', 'pt'];

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readMessages(language) {
  return new Map(flattenMessages(jest.requireActual(`./locales/${language}`)[language], ''));
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{\w+/g))]
    .filter((name) => name !== '{{count')
    .sort()
    .join();
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

const englishMessages = readMessages('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const messages = readMessages(language);
  const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
    key.endsWith('_other') && LANGUAGES_WITH_MANY_FORM.includes(language)
      ? [key, key.replace(PLURAL_SUFFIX, '_many')]
      : [key],
  );

  test('has no missing key', () => {
    expect(expectedKeys.filter((key) => !messages.get(key))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...messages.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English messages', () => {
    const mismatches = [...englishMessages].filter(
      ([key, message]) =>
        listPlaceholders(messages.get(key) ?? message) !== listPlaceholders(message),
    );
    expect(mismatches).toEqual([]);
  });
});

test('every key is used by the source, as a literal or through a template literal', () => {
  const sourceCode = readSourceCode();
  const templatePatterns = [...sourceCode.matchAll(/`(\w+\.[\w.]*\$\{[^`]+)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replace(/\$\{[^}]+}/g, '\\w+').replace(/[.*?()[\]|]/g, '\\$&')}$`),
  );
  const unusedKeys = [...englishMessages.keys()]
    .map((key) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !sourceCode.includes(`'${key}'`) && !sourceCode.includes(`"${key}"`))
    .filter((key) => !templatePatterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});

test.each([
  ['fr', '0 mois'],
  ['pt', '0 meses'],
  ['en', '0 months'],
])('zero takes the plural form of %s', (language, expected) => {
  expect(getTranslator(language)('common.monthCount', { count: 0 })).toBe(expected);
});
