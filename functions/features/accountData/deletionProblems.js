import { sumBy } from '@fyeka/domain/collections';
import { UNDELIVERED_STATUSES } from '@fyeka/domain/orderStatus';
import { MIN_PAYOUT_AMOUNT } from '@fyeka/domain/payouts';
import { getNetBalance } from '@fyeka/domain/store';
import { isOperator } from '../../core/callable.js';
import { runTransaction } from '../../core/transaction.js';
import { listSmallBalances } from './smallBalances.js';

const IS_UNDELIVERED = ['status', 'in', UNDELIVERED_STATUSES];
const IS_OPEN = ['isOpen', '==', true];

// By refusal reason: the documents that prevent deletion of the account in `ownerField`.
const BLOCKING_DOCUMENTS = {
  deletionOrderOpen: { collection: 'parcels', ownerField: 'profileId', filter: IS_UNDELIVERED },
  deletionReturnOpen: { collection: 'returns', ownerField: 'profileId', filter: IS_OPEN },
  deletionRefundDue: {
    collection: 'refunds',
    ownerField: 'profileId',
    filter: ['status', '==', 'due'],
  },
  deletionStoreOrderOpen: { collection: 'parcels', ownerField: 'sellerId', filter: IS_UNDELIVERED },
  deletionStoreReturnOpen: { collection: 'returns', ownerField: 'sellerId', filter: IS_OPEN },
  // A cash sale leaves the balance at 0 until its fee is charged, and can still be returned.
  deletionFundsPending: {
    collection: 'parcels',
    ownerField: 'sellerId',
    filter: ['fundsStatus', '==', 'pending'],
  },
  deletionCommissionPending: {
    collection: 'commissions',
    ownerField: 'earnerId',
    filter: ['status', '==', 'pending'],
  },
  deletionPayoutOpen: {
    collection: 'payouts',
    ownerField: 'profileId',
    filter: ['status', '==', 'requested'],
  },
};

function findDocumentProblems(transaction, profileId) {
  const { db } = transaction.context;
  async function findProblem([reason, { collection, ownerField, filter }]) {
    const query = db.collection(collection).where(ownerField, '==', profileId);
    const [document] = await transaction.list(query.where(...filter).limit(1));
    return document && { reason };
  }
  return Promise.all(Object.entries(BLOCKING_DOCUMENTS).map(findProblem));
}

async function findBalanceProblems(transaction, { id, storeId }) {
  const earnerAmount = getNetBalance(await transaction.get(`earnerBalances/${id}`));
  const storeAmount = storeId
    ? getNetBalance(await transaction.get(`storeBalances/${storeId}`))
    : 0;
  const smallBalances = await listSmallBalances(transaction, { id, storeId });
  const smallAmount = sumBy(smallBalances, ({ amount }) => amount);
  return [
    earnerAmount >= MIN_PAYOUT_AMOUNT && { reason: 'deletionEarningsOwed', amount: earnerAmount },
    storeAmount >= MIN_PAYOUT_AMOUNT && { reason: 'deletionStoreOwed', amount: storeAmount },
    storeAmount < 0 && { reason: 'deletionStoreOwes', amount: -storeAmount },
    smallAmount > 0 && {
      reason: 'deletionSmallBalance',
      amount: smallAmount,
      minimum: MIN_PAYOUT_AMOUNT,
      isWaivable: true,
    },
  ];
}

/** Returns every reason why `profile` cannot be deleted now. */
export async function findDeletionProblems(transaction, profile) {
  const problems = await Promise.all([
    findDocumentProblems(transaction, profile.id),
    findBalanceProblems(transaction, profile),
  ]);
  // Otherwise the shop could be left without an operator.
  const roleProblem = isOperator(profile) && { reason: 'deletionOperator' };
  return [roleProblem, ...problems.flat()].filter(Boolean);
}

export function checkAccountDeletion(context) {
  return runTransaction(context, async (transaction) => ({
    problems: await findDeletionProblems(transaction, context.caller),
  }));
}
