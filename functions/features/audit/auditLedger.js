import { sumBy } from '@fyeka/domain/collections';
import { AWAITING_DELIVERY_STATUSES } from '@fyeka/domain/orderStatus';
import { BALANCE_FIELDS } from '../ledger/postLedgerEntry.js';
import { Reconciliation } from './Reconciliation.js';

const STORED_FIELDS = {
  storeBalances: ['pending', 'available', 'net'],
  earnerBalances: ['available'],
};

// The accounts that hold money only while their document is open, by that document's collection.
const CLEARING_COLLECTIONS = { order: 'orders', refund: 'refunds', payout: 'payouts' };
const CLEARING_FIELD = 'ledger';

async function addStoredBalances(balances, { db, scanDocuments }) {
  for (const [collection, fields] of Object.entries(STORED_FIELDS)) {
    for await (const balance of scanDocuments(db.collection(collection))) {
      for (const field of fields) {
        balances.addActual(`${collection}/${balance.id}`, field, balance[field] ?? 0);
      }
    }
  }
}

/** Adds what each open document should hold. A finished one is left at its default of zero. */
async function addOpenAmounts(clearing, { db, scanDocuments }) {
  const scanByStatus = (collection, statuses) =>
    scanDocuments(db.collection(collection).where('status', 'in', statuses));

  for await (const parcel of scanByStatus('parcels', AWAITING_DELIVERY_STATUSES)) {
    const prepaidAmount = parcel.isCash ? 0 : parcel.total;
    clearing.addExpected(`orders/${parcel.orderId}`, CLEARING_FIELD, prepaidAmount);
  }
  for await (const { id, amount } of scanByStatus('refunds', ['due'])) {
    clearing.addExpected(`refunds/${id}`, CLEARING_FIELD, amount);
  }
  for await (const { id, amount } of scanByStatus('payouts', ['requested'])) {
    clearing.addExpected(`payouts/${id}`, CLEARING_FIELD, amount);
  }
}

// Balances and clearing accounts are what the platform owes, so a credit raises them.
function addLeg({ balances, clearing }, { account, ownerId, amount }) {
  const { collection, fields = [] } = BALANCE_FIELDS[account] ?? {};
  for (const field of fields) balances.addExpected(`${collection}/${ownerId}`, field, -amount);

  if (account in CLEARING_COLLECTIONS) {
    const path = `${CLEARING_COLLECTIONS[account]}/${ownerId}`;
    clearing.addActual(path, CLEARING_FIELD, -amount);
    clearing.discardIfZero(path, CLEARING_FIELD);
  }
}

/** Checks every entry, every stored balance and the account of every order, refund and payout. */
export async function auditLedger(snapshot) {
  const { db, scanDocuments } = snapshot;
  const balances = new Reconciliation();
  const clearing = new Reconciliation();
  await Promise.all([addStoredBalances(balances, snapshot), addOpenAmounts(clearing, snapshot)]);

  const entryFindings = [];
  let entryCount = 0;
  // In chronological order, only the orders open at one time are in memory.
  const entryQuery = db.collection('ledger').orderBy('createdAt').select('legs', 'createdAt');
  for await (const { id, legs = [] } of scanDocuments(entryQuery)) {
    entryCount += 1;
    for (const leg of legs) addLeg({ balances, clearing }, leg);
    const actual = sumBy(legs, (leg) => leg.amount);
    const path = `ledger/${id}`;
    if (actual !== 0)
      entryFindings.push({ check: 'entry', path, field: 'legs', expected: 0, actual });
  }

  const findings = [
    ...entryFindings,
    ...balances.listFindings('balance'),
    ...clearing.listFindings('clearing'),
  ];
  return { entryCount, findings };
}
