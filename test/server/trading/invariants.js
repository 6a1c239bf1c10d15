import assert from 'node:assert/strict';
import { groupBy, sumBy } from '@fyeka/domain/collections';
import { getReleaseAmounts } from '@fyeka/domain/sellerFunds';
import { explainEntry } from '@fyeka/domain/statement';

const COLLECTIONS = [
  'payments',
  'refunds',
  'parcels',
  'storeBalances',
  'earnerBalances',
  'commissions',
  'products',
  'ledger',
];

const sumAmounts = (documents, isIncluded) =>
  sumBy(documents.filter(isIncluded), (document) => document.amount);

function assertRefundsWithinPayments({ payments, refunds }) {
  for (const { id, receivedAmount, refundedAmount } of payments) {
    const ownRefunds = refunds.filter((refund) => refund.paymentId === id);
    const refundTotal = sumBy(ownRefunds, (refund) => refund.amount);
    assert.ok(
      refundTotal <= receivedAmount,
      `Refunds of ${refundTotal} exceed receivedAmount ${receivedAmount}.`,
    );
    assert.equal(
      refundedAmount,
      sumAmounts(ownRefunds, (refund) => refund.status === 'settled'),
    );
  }
}

function assertReversedOrdersAreRefunded({ payments, refunds, parcels }) {
  for (const [orderId, orderParcels] of groupBy(parcels, (parcel) => parcel.orderId)) {
    if (!orderParcels.every(({ status }) => ['cancelled', 'returned'].includes(status))) continue;
    const isOfOrder = (document) => document.orderId === orderId;
    const receivedAmount = sumBy(payments.filter(isOfOrder), (payment) => payment.receivedAmount);
    assert.equal(sumAmounts(refunds, isOfOrder), receivedAmount);
  }
}

function assertPendingMatchesParcels({ storeBalances, parcels }) {
  for (const { id, pending = 0 } of storeBalances) {
    const pendingParcels = parcels.filter(
      ({ storeId, fundsStatus }) => storeId === id && fundsStatus === 'pending',
    );
    assert.equal(
      pending,
      sumBy(pendingParcels, (parcel) => getReleaseAmounts(parcel).pendingAmount),
    );
  }
}

function assertEarningsMatchCommissions({ earnerBalances, commissions }) {
  for (const { id, available, requested = 0, paid = 0 } of earnerBalances) {
    const ownCommissions = commissions.filter(({ earnerId }) => earnerId === id);
    assert.equal(
      available + requested,
      sumAmounts(ownCommissions, ({ status }) => status === 'confirmed'),
    );
    assert.equal(
      paid,
      sumAmounts(ownCommissions, ({ status }) => status === 'paid'),
    );
  }
}

function assertStatementsAddUp({ ledger }) {
  for (const { amount, parts } of ledger.filter((entry) => entry.storeId).map(explainEntry)) {
    if (parts.length > 0)
      assert.equal(
        sumBy(parts, (part) => part.amount),
        amount,
      );
  }
}

function assertNoOversell({ products }) {
  for (const { stock, reserved } of products.flatMap((product) => [product, ...product.variants])) {
    assert.ok(reserved <= stock, `reserved ${reserved} exceeds stock ${stock}.`);
  }
}

/** Asserts a clean audit, and the invariants between documents that the audit does not compare. */
export async function assertInvariants(shop) {
  const [entries] = await Promise.all([
    Promise.all(COLLECTIONS.map(async (name) => [name, await shop.listDocuments(name)])),
    shop.assertAuditIsClean(),
  ]);
  const documents = Object.fromEntries(entries);
  assertRefundsWithinPayments(documents);
  assertReversedOrdersAreRefunded(documents);
  assertPendingMatchesParcels(documents);
  assertEarningsMatchCommissions(documents);
  assertStatementsAddUp(documents);
  assertNoOversell(documents);
}
