import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { BufferedTransaction } from './BufferedTransaction.js';
import { createRefusal } from './refusal.js';

async function commitTransaction(context, work) {
  try {
    return await context.db.runTransaction(async (firestoreTransaction) => {
      const transaction = new BufferedTransaction(context, firestoreTransaction);
      const result = await work(transaction);
      if (context.operatorAction && transaction.hasWrites) {
        transaction.set(`operatorActions/${context.operatorAction.id}`, context.operatorAction);
      }
      transaction.flushWrites();
      return { result, afterCommitTasks: transaction.afterCommitTasks };
    });
  } catch (error) {
    throw error.code === GrpcStatus.ABORTED ? createRefusal('busy') : error;
  }
}

async function runAfterCommitTask(task) {
  try {
    await task();
  } catch (error) {
    logger.error('After-commit task failed.', error);
  }
}

/**
 * Runs `work(transaction)` atomically and returns its result. `work` may run up to five times.
 * A change made by an operator is recorded in `operatorActions` by the same commit.
 * @param {(transaction: BufferedTransaction) => Promise<*>} work
 * @param {{ queueKeys?: string[] }} options Paths of the contended documents; see keyedQueue.js.
 */
export async function runTransaction(context, work, { queueKeys = [] } = {}) {
  const { result, afterCommitTasks } = await context.queue.runExclusive(queueKeys, () =>
    commitTransaction(context, work),
  );
  await Promise.all(afterCommitTasks.map(runAfterCommitTask));
  return result;
}
