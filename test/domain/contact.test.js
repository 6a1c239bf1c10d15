import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseContact } from '@fyeka/domain/contact';
import fc from 'fast-check';

test('every prefix and separator gives the same phone number', () => {
  const property = fc.property(
    fc.integer({ min: 600_000_000, max: 799_999_999 }),
    fc.constantFrom('', '0', '255', '+255', '00255', '+255 (0)'),
    fc.constantFrom('', ' ', '-', '\u00A0', '\u202A', '\u2011'),
    (number, prefix, separator) => {
      const text = [prefix, ...String(number).match(/\d{3}/g)].join(separator);
      assert.deepEqual(parseContact(text), { kind: 'phone', value: `+255${number}` });
    },
  );
  fc.assert(property, { seed: 20270108 });
});

for (const text of ['+254712345678', '022 211 0000', '075400010', '07540001011']) {
  test(`"${text}" is not a Tanzanian mobile number`, () => {
    assert.deepEqual(parseContact(text), { reason: 'phoneInvalid' });
  });
}

test('an e-mail address ignores letter case and outer spaces', () => {
  assert.deepEqual(parseContact(' Neema@Example.COM '), {
    kind: 'email',
    value: 'neema@example.com',
  });
});

for (const text of [
  'neema@',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
]) {
  test(`${JSON.stringify(text)} is not one e-mail address`, () => {
    assert.deepEqual(parseContact(text), { reason: 'emailInvalid' });
  });
}
