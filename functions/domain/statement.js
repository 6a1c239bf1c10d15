import { sumBy } from './collections.js';

/** Returns what `legs` credit to `account`, which raises the seller's balance. */
function sumCredits(legs, account) {
  return sumBy(legs, (leg) => (leg.account === account ? -leg.amount : 0));
}

// A cash delivery has two legs on the pending account: the sale, and the cash kept against it.
function splitPendingLegs({ legs }) {
  const sumLegs = (isIncluded) => sumCredits(legs.filter(isIncluded), 'sellerPending');
  return { credit: sumLegs((leg) => leg.amount < 0), debit: sumLegs((leg) => leg.amount > 0) };
}

const EXPLANATIONS = {
  deliveredPrepaid: {
    account: 'sellerPending',
    getParts: ({ totals }) => ({ buyerPaid: totals.order, subsidy: totals.promotions }),
  },
  deliveredCash: {
    account: 'sellerPending',
    getParts(entry) {
      const { credit, debit } = splitPendingLegs(entry);
      return { sale: credit, cashKept: debit };
    },
  },
  cashDeliveryVoided: {
    account: 'sellerPending',
    getParts(entry) {
      const { credit, debit } = splitPendingLegs(entry);
      return { sale: debit, cashNotCollected: credit };
    },
  },
  returnReceived: {
    account: 'sellerPending',
    getParts: ({ totals }) => ({ refund: totals.refund, subsidy: totals.promotions }),
  },
  fundsReleased: {
    account: 'sellerAvailable',
    getParts: ({ totals }) => ({ fromPending: totals.sellerPending, fee: totals.feeIncome }),
  },
  payoutRequested: { account: 'sellerAvailable' },
  payoutFailed: { account: 'sellerAvailable' },
  debtRepaid: { account: 'sellerAvailable' },
  payoutPaid: { account: 'cash' },
};

/**
 * Explains a store's ledger `entry` from the seller's side: the `account` that it changed, by what
 * `amount`, and the non-zero `parts` `{ name, amount }` that add up to it.
 */
export function explainEntry(entry) {
  const { account, getParts } = EXPLANATIONS[entry.kind];
  const parts = Object.entries(getParts?.(entry) ?? {})
    .map(([name, amount]) => ({ name, amount }))
    .filter((part) => part.amount);
  return { account, amount: sumCredits(entry.legs, account), parts };
}
