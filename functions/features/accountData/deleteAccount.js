import { SECOND_MS } from '@fyeka/domain/time';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getContactPath } from '../accounts/profiles.js';
import { getOpenOrderCountsPath } from '../orders/openOrderCounts.js';
import { findDeletionProblems } from './deletionProblems.js';
import { erasePersonalData } from './erasePersonalData.js';
import { waiveSmallBalances } from './smallBalances.js';

const ERASURE_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_DELETES_PER_QUERY = 200;

async function deleteMatches(transaction, collection, filter) {
  const query = transaction.context.db.collection(collection).where(...filter);
  for (const { id } of await transaction.list(query.limit(MAX_DELETES_PER_QUERY))) {
    transaction.delete(`${collection}/${id}`);
  }
}

function closeStore(transaction, storeId) {
  transaction.update(`stores/${storeId}`, {
    status: 'suspended',
    logo: null,
    banner: null,
  });
  transaction.delete(`storeContacts/${storeId}`);
}

/** Removes the account, and returns the record of the erasure that remains to be done. */
async function closeAccount(transaction, waivedAmount) {
  const profile = await transaction.getRequired(`profiles/${transaction.context.caller.id}`);
  const problems = await findDeletionProblems(transaction, profile);
  const isWaived = ({ isWaivable, amount }) => isWaivable && amount === waivedAmount;
  throwIfProblem(problems.find((problem) => !isWaived(problem)));
  await waiveSmallBalances(transaction, profile);

  const { id, storeId } = profile;
  // placeOrder reads the address and the store in its transaction, so none can follow this one.
  await deleteMatches(transaction, 'addresses', ['profileId', '==', id]);
  if (storeId) closeStore(transaction, storeId);

  for (const contact of [profile.phone, profile.email].filter(Boolean)) {
    transaction.delete(getContactPath(contact));
    await deleteMatches(transaction, 'signInCodes', ['contact.value', '==', contact]);
  }
  transaction.delete(`referralCodes/${profile.referralCode}`);
  transaction.delete(getOpenOrderCountsPath(id));
  transaction.delete(`profiles/${id}`);
  return transaction.create(`accountDeletions/${id}`, { storeId, createdAt: transaction.now });
}

/**
 * Deletes the caller's account at once, then erases the copies of its personal data.
 * `waivedAmount` must equal the caller's balances below the minimum payout, if there are any.
 */
export async function deleteAccount(context, { waivedAmount }) {
  const { id } = context.caller;
  const queueKeys = [`profiles/${id}`, getOpenOrderCountsPath(id)];
  const deletion = await runTransaction(
    context,
    (transaction) => closeAccount(transaction, waivedAmount),
    { queueKeys },
  );
  try {
    await pTimeout(erasePersonalData(context, deletion), { milliseconds: ERASURE_TIMEOUT_MS });
  } catch (error) {
    logger.warn(`Erasure of account ${id} is left to finishAccountDeletions.`, error);
  }
}
