import { i18n } from '../../mobile/lib/i18n';

beforeAll(() => {
  i18n.addResources('en', 'translation', { sample: '{{name}} cut {{amount}}' });
});

test.each(['{{amount}}', '$t(tabs.home)', '$& $1 $$', '<b>Juma & Sons</b>'])(
  'the value %s is inserted as plain text',
  (name) => {
    expect(i18n.t('sample', { name, amount: 500 })).toBe(`${name} cut 500`);
  },
);
