import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP_DIRECTORY, buildGlyphMap, listIconProps } from '../../scripts/iconUsage.js';

const glyphMap = JSON.parse(readFileSync(path.join(APP_DIRECTORY, 'assets/icons/glyphMap.json')));

const findMissingNames = (names) => names.filter((name) => !(name in glyphMap));

test('the icon font has every icon that the source names (`npm run build-icons` adds them)', () => {
  assert.deepEqual(findMissingNames(Object.keys(buildGlyphMap())), []);
});

test('every icon prop is the name of an icon', () => {
  const names = listIconProps();
  assert.ok(names.includes('cart-outline'));
  assert.deepEqual(findMissingNames(names), []);
});
