import * as logger from 'firebase-functions/logger';
import { commitGroup } from './groupCommit.js';
import { createRefusal } from './refusal.js';

// `busy` promises that the whole request changed nothing, which is untrue of these contexts.
const committedContexts = new WeakSet();

async function commitTask(task) {
  const { context } = task;
  const runGroup = (tasks) => commitGroup(context.db, tasks);
  const outcome = await context.queue
    .enqueueTask({ ...task, runGroup, timeoutMs: context.config.queueTimeoutMs })
    .catch((error) => ({ error }));
  if (outcome.error?.code === 'unavailable' && committedContexts.has(context)) {
    throw createRefusal('timeout');
  }
  if (outcome.error) throw outcome.error;
  if (outcome.hasWrites) committedContexts.add(context);
  return outcome;
}

async function runAfterCommitTask(task) {
  try {
    await task();
  } catch (error) {
    logger.error('After-commit task failed.', error);
  }
}

/**
 * Runs `work(transaction)` atomically and returns its result. `work` may run several times, so it
 * must have no effect outside `transaction`. Refuses with `busy` if contention left everything
 * unchanged, and with `timeout` if the request may have changed something.
 * A change made by an operator is recorded in `operatorActions` by the same commit.
 * @param {(transaction: import('./BufferedTransaction.js').BufferedTransaction) => Promise<*>} work
 * @param {object} [options]
 * @param {string[]} [options.queueKeys] Paths of the contended documents; see keyedQueue.js.
 * @param {boolean} [options.canGroup] Lets queued requests share a commit; see groupCommit.js.
 */
export async function runTransaction(context, work, { queueKeys = [], canGroup = false } = {}) {
  async function runAndRecord(transaction) {
    const result = await work(transaction);
    if (context.operatorAction && transaction.hasWrites) {
      transaction.set(`operatorActions/${context.operatorAction.id}`, context.operatorAction);
    }
    return result;
  }

  const task = { context, work: runAndRecord, keys: queueKeys, canGroup };
  const { result, afterCommitTasks } = await commitTask(task);
  await Promise.all(afterCommitTasks.map(runAfterCommitTask));
  return result;
}
