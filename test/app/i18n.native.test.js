let i18n;

beforeAll(() => {
  // Hermes has no Intl.PluralRules, so the app must supply it.
  delete Intl.PluralRules;
  ({ i18n } = require('../../mobile/lib/i18n'));
  i18n.addResources('en', 'translation', {
    sampleCut: '{{name}} cut {{amount, money}}',
    sampleFormats: '{{stock, number}} | {{phone, phone}} | {{at, date}} | {{at, time}}',
  });
});

test.each(['{{amount, money}}', '$t(tabs.home)', '$& $1 $$', '<b>Juma & Sons</b>'])(
  'the value %s is inserted as plain text',
  (name) => {
    expect(i18n.t('sampleCut', { name, amount: 5000 })).toBe(`${name} cut TSh 5,000`);
  },
);

test('placeholders format numbers, phone numbers, dates and times', () => {
  const values = { stock: 12000, phone: '+255712345678', at: Date.UTC(2027, 2, 31, 11, 5) };
  expect(i18n.t('sampleFormats', values)).toBe('12,000 | 0712 345 678 | 31 Mar 2027 | 14:05');
});

test.each([
  [0, 'Dakika 0 zilizopita'],
  [1, 'Dakika 1 iliyopita'],
  [12, 'Dakika 12 zilizopita'],
])('the count %i selects its plural form without a native Intl.PluralRules', (count, expected) => {
  expect(i18n.t('dates.minutesAgo', { count, lng: 'sw' })).toBe(expected);
});
