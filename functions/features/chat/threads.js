import { getFirstName } from '@fyeka/domain/text';
import { runTransaction } from '../../core/transaction.js';

/** The fields that a thread copies, so that neither side reads the other's profile. */
export function getDisplayFields(shopper, store) {
  return { shopperName: getFirstName(shopper.name), storeName: store.name, storeLogo: store.logo };
}

/** Reads a thread of the caller. Anyone else's is `notFound`. */
export function getOwnThread(transaction, threadId) {
  return transaction.getRequired(`threads/${threadId}`, ({ participantIds }) =>
    participantIds.includes(transaction.context.caller.id),
  );
}

/** Runs `work(transaction, thread)` on a thread of the caller. */
export function runThreadTransaction(context, threadId, work) {
  return runTransaction(
    context,
    async (transaction) => work(transaction, await getOwnThread(transaction, threadId)),
    { queueKeys: [`threads/${threadId}`] },
  );
}
