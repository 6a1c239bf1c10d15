import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listCaptures,
  readLocaleFiles,
  readSource,
  SERVER_DIRECTORIES,
} from '../support/sourceFiles.js';

const APP_DIRECTORIES = [
  'mobile/app',
  'mobile/components',
  'mobile/hooks',
  'mobile/lib',
  'mobile/store',
];
const SUBSTITUTION = /\$\{[^{}]*\}/g;
const STRING_KEY = /['"](\w+(?:\.\w+)+)['"]/g;
// These two match a template literal in which `*` has replaced each substitution.
const TEMPLATE_KEY = /`(\w+(?:\.[\w*]+)+)`/g;
const TEMPLATE_SUFFIX = /`\*((?:\.[\w*]+)+)`/g;
// i18next appends a context and a plural form to the key that the source names.
const VARIANT_SUFFIX = /_\w+$/;

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : listKeys(value, `${prefix}${name}.`),
  );
}

function buildAlternation(keys) {
  return keys.join('|').replaceAll('.', '\\.').replaceAll('*', '\\w+');
}

/** Returns a pattern for every key that `source` names, or can compose from a template. */
function buildKeyPattern(source) {
  const templates = source.replace(SUBSTITUTION, '*');
  const keys = [...listCaptures(source, [STRING_KEY]), ...listCaptures(templates, [TEMPLATE_KEY])];
  const suffixes = listCaptures(templates, [TEMPLATE_SUFFIX]);
  return new RegExp(`^(${buildAlternation(keys)})(${buildAlternation(suffixes)})?$`);
}

const appSource = readSource(APP_DIRECTORIES);
const keyPattern = buildKeyPattern(appSource);
const textKeys = readLocaleFiles('en')
  .flatMap((messages) => listKeys(messages))
  .map((key) => key.replace(VARIANT_SUFFIX, ''));

test('the scan rejects a key that the source does not name', () => {
  assert.doesNotMatch('cart.unusedKey', keyPattern);
});

test("the app's source names every text key", () => {
  assert.deepEqual(
    textKeys.filter((key) => !keyPattern.test(key)),
    [],
  );
});

test('the app or the server raises the reason of every error text', () => {
  const words = new Set((appSource + readSource(SERVER_DIRECTORIES)).match(/\w+/g));
  const reasons = listCaptures(textKeys.join('\n'), [/^errors\.(\w+)$/gm]);
  assert.deepEqual(
    reasons.filter((reason) => !words.has(reason)),
    [],
  );
});
