import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { ADDRESS_MAX_LENGTHS, findAddressProblems } from '@fyeka/domain/address';

const ADDRESS = {
  label: '',
  region: 'Mwanza',
  district: 'Kirumba',
  street: 'Rwagasore Street',
  phone: '0754 000 101',
};

test('an address may have a typed district and no label', () => {
  assert.deepEqual(findAddressProblems(ADDRESS), []);
});

for (const [field, value, reason] of [
  ['region', 'Nairobi', 'addressRegionInvalid'],
  ['district', '', 'required'],
  ['street', ' \u200B', 'required'],
  ['phone', '12345', 'phoneInvalid'],
]) {
  test(`an invalid ${field} gives "${reason}"`, () => {
    assert.deepEqual(findAddressProblems({ ...ADDRESS, [field]: value }), [{ reason, field }]);
  });
}

test('firestore.rules has the same maximum lengths', async () => {
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  for (const [field, maxLength] of Object.entries(ADDRESS_MAX_LENGTHS)) {
    assert.match(rules, new RegExp(`isText\\(address\\.${field}, \\d, ${maxLength}\\)`));
  }
});
