import { DEAL_LEAD_TIME_MS, findNextWindow } from '@fyeka/domain/dealSchedule';
import { getLocalDate } from '@fyeka/domain/time';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { createDeal } from './createDeal.js';
import { DEAL_TYPES } from './dealTypes.js';

/** Returns the first window of `repeat` that ends after `time` and has no deal yet, or null. */
export function findPendingWindow(repeat, time) {
  return findNextWindow({ ...repeat, repeatDaily: true }, Math.max(time, repeat.nextStartAt));
}

/**
 * Creates the deals of a repeat that are live or start within the lead time. A window with a
 * problem stays pending, so it still runs if the problem is fixed before it ends.
 */
export async function createDueDeals(transaction, repeatId) {
  const { now } = transaction;
  const path = `dealRepeats/${repeatId}`;
  const repeat = await transaction.get(path);
  if (!repeat.active) return;

  const { type, terms } = repeat;
  const problem = await DEAL_TYPES[type].findProblem?.(transaction, terms);
  let window = findPendingWindow(repeat, now);
  while (!problem && window && window.startAt <= now + DEAL_LEAD_TIME_MS) {
    const id = `${repeatId}_${getLocalDate(window.startAt)}`;
    await createDeal(transaction, { type, id, terms, window, repeatId });
    window = findPendingWindow(repeat, window.endAt);
  }
  transaction.update(path, {
    active: window !== null,
    nextStartAt: window?.startAt ?? null,
    skipped: problem && window ? { startAt: window.startAt, problem } : null,
  });
}

export function repeatDailyDeals(context) {
  const query = context.db
    .collection('dealRepeats')
    .where('active', '==', true)
    .where('nextStartAt', '<=', context.now + DEAL_LEAD_TIME_MS);
  return processDocuments(query, ({ id }) =>
    runTransaction(context, (transaction) => createDueDeals(transaction, id), {
      queueKeys: [`dealRepeats/${id}`],
    }),
  );
}
