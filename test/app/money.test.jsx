import { DAY_MS } from '@fyeka/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';

import AuditCard from '../../mobile/components/audit/AuditCard';
import CommissionRow from '../../mobile/components/earn/CommissionRow';
import PayoutCard from '../../mobile/components/payouts/PayoutCard';
import { getServerTime } from '../../mobile/lib/clock';
import { watchDocument } from '../../mobile/lib/firestore';
import { renderWithProviders } from './support/render';

jest.mock('../../mobile/lib/firestore');

const COMMISSION = {
  buyerFirstName: 'Neema',
  amount: 4350,
  status: 'pending',
  confirmAt: Date.UTC(2027, 0, 11, 22),
  hasOpenReturn: false,
};

function renderAuditCard(fields) {
  const audit = {
    checkedAt: getServerTime(),
    entryCount: 9,
    findingCount: 0,
    findings: [],
    ...fields,
  };
  watchDocument.mockImplementation((_collection, _id, onData) => {
    queueMicrotask(() => onData(audit));
    return jest.fn();
  });
  renderWithProviders(<AuditCard />);
}

test('a pending commission shows its confirmation day in East Africa Time', () => {
  renderWithProviders(<CommissionRow commission={COMMISSION} />);
  expect(screen.getByText('Confirms 12 Jan')).toBeOnTheScreen();
});

test('a commission with an open return shows that instead of a day', () => {
  renderWithProviders(<CommissionRow commission={{ ...COMMISSION, hasOpenReturn: true }} />);
  expect(screen.getByText('A return is open')).toBeOnTheScreen();
});

test('a seller is told why a payout is less than the available balance', () => {
  const balance = { available: 50_000, pending: -20_000, requested: 0 };
  renderWithProviders(<PayoutCard balance={balance} store={{ status: 'active' }} />);
  expect(screen.getByText(/TSh 30,000 can be sent.*TSh 20,000 stays/)).toBeOnTheScreen();
});

test('a clean audit that is two days old is shown as overdue', async () => {
  renderAuditCard({ checkedAt: getServerTime() - 2 * DAY_MS });
  expect(await screen.findByText('The daily audit is overdue')).toBeOnTheScreen();
});

test("an audit's findings open from its card", async () => {
  const finding = {
    check: 'balance',
    path: 'storeBalances/a',
    field: 'net',
    expected: 0,
    actual: 500,
  };
  renderAuditCard({ findingCount: 1, findings: [finding] });
  fireEvent.press(await screen.findByText('1 problem in the books'));
  expect(screen.getByText(/shows TSh 500, but its entries add up to TSh 0/)).toBeOnTheScreen();
});
