import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';
import { findSettingsProblems, normalizeSettings } from '@fyeka/domain/settingsRules';

const listReasons = (changes) => findSettingsProblems(changes).map(({ reason }) => reason);

test('every setting has a rule that its default satisfies', () => {
  assert.deepEqual(findSettingsProblems(DEFAULT_SETTINGS), []);
});

test('the platform fee must be above the commission', () => {
  assert.deepEqual(listReasons({ platformFeePercent: 3 }), ['feeNotAboveCommission']);
  assert.deepEqual(listReasons({ platformFeePercent: 4 }), []);
});

test('a sign-in limit of 0 is out of range', () => {
  assert.deepEqual(listReasons({ maxSmsPerDay: 0 }), ['outOfRange']);
});

for (const termsUrl of [
  'http://fyeka.test/terms',
  'fyeka.test/terms',
  'javascript:alert(1)',
  'https://',
  'https://fyeka.test@other.test',
  'https://fyeka.test/two words',
]) {
  test(`the link "${termsUrl}" is refused`, () => {
    assert.deepEqual(listReasons({ termsUrl }), ['httpsUrlRequired']);
  });
}

test('a repeated region is reported on its second row', () => {
  const regionDeliveryFees = [
    { region: 'Kigoma', fee: 9000 },
    { region: 'Kigoma', fee: 12_000 },
  ];
  assert.deepEqual(findSettingsProblems({ regionDeliveryFees }), [
    { reason: 'regionFeeRepeated', field: 'regionDeliveryFees.1.region' },
  ]);
});

test('typed text is normalized to its stored form', () => {
  const bankAccount = { bankName: 'Ruvu Bank', accountName: 'Fyeka Limited' };
  const changes = {
    supportPhone: '0754 000-900',
    supportEmail: ' Help@Fyeka.test',
    termsUrl: 'Https://fyeka.test/Terms ',
    bankAccount: { ...bankAccount, accountNumber: '01j0 0001-23456' },
  };
  assert.deepEqual(normalizeSettings(changes), {
    supportPhone: '+255754000900',
    supportEmail: 'help@fyeka.test',
    termsUrl: 'https://fyeka.test/Terms',
    bankAccount: { ...bankAccount, accountNumber: '01J0000123456' },
  });
});
