import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';

import { getDateRangePresets } from '../../mobile/components/ledgerExport/dateRangePresets';
import {
  getSettingChanges,
  toFormValues,
} from '../../mobile/components/shopSettings/settingsFormValues';

const SETTINGS = {
  ...DEFAULT_SETTINGS,
  supportEmail: 'help@fyeka.test',
  bankAccount: { bankName: 'Ruvu Bank', accountName: 'Fyeka', accountNumber: '0150000123456' },
};

const getChanges = (edits) => getSettingChanges(SETTINGS, { ...toFormValues(SETTINGS), ...edits });

test('a settings form sends only the edited setting', () => {
  expect(getChanges({ maxCutsPerDay: 4 })).toEqual({ maxCutsPerDay: 4 });
});

test('an emptied text field clears its setting', () => {
  expect(getChanges({ supportEmail: ' ' })).toEqual({ supportEmail: null });
});

test('turning bank transfers off clears the bank account', () => {
  expect(getChanges({ hasBankAccount: false })).toEqual({ bankAccount: null });
});

test.each([
  ['2027-01-01', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
])('on %s, last month is %s to %s', (today, fromDate, toDate) => {
  expect(getDateRangePresets(today).lastMonth).toEqual({ fromDate, toDate });
});
