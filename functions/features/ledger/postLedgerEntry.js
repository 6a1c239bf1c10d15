import { buildLedgerLegs } from '@fyeka/domain/ledgerLegs';

/**
 * Where each account's running balance is stored. The platform's own accounts have none:
 * one shared document would serialize every order. `net` lets a query find the stores in debt.
 */
export const BALANCE_FIELDS = {
  sellerPending: { collection: 'storeBalances', fields: ['pending', 'net'] },
  sellerAvailable: { collection: 'storeBalances', fields: ['available', 'net'] },
  earner: { collection: 'earnerBalances', fields: ['available'] },
};

/**
 * Appends an entry and updates the balances that it affects.
 * @param {string} kind A kind from domain/ledgerLegs.js.
 * @param {string} causeId The id of the document that caused it. A second entry of the same
 *   `kind` and `causeId` fails the commit.
 * @param {object} details The amounts and ids that `kind` needs, and optionally `orderId`,
 *   `orderNumber`, `storeId` and `earnerId`, by which statements find the entry.
 */
export function postLedgerEntry(transaction, kind, causeId, details) {
  const legs = buildLedgerLegs(kind, details);
  if (legs.length === 0) return;

  // The net amount per account, for aggregation queries.
  const totals = {};
  for (const { account, ownerId, amount } of legs) {
    totals[account] = (totals[account] ?? 0) + amount;
    const { collection, fields = [] } = BALANCE_FIELDS[account] ?? {};
    // A stored balance is what the platform owes, so a credit raises it.
    for (const field of fields) {
      transaction.increment(`${collection}/${ownerId}`, { [field]: -amount });
    }
  }

  const { orderId = null, orderNumber = null, storeId = null, earnerId = null } = details;
  transaction.create(`ledger/${kind}_${causeId}`, {
    kind,
    causeId,
    legs,
    totals,
    orderId,
    orderNumber,
    storeId,
    earnerId,
    createdAt: transaction.now,
  });
}
