import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { BufferedTransaction } from './BufferedTransaction.js';
import {
  createBusyRefusal,
  isConnectionError,
  isTransientError,
  retryTransientErrors,
} from './firestoreErrors.js';
import { createRefusal } from './refusal.js';
import { TransactionReader } from './TransactionReader.js';
import { WriteBuffer } from './WriteBuffer.js';

/**
 * The result of one task: `error`, or the other properties.
 * @typedef {object} Outcome
 * @property {Error} [error]
 * @property {*} [result]
 * @property {boolean} [hasWrites]
 * @property {Set<string>} [readPaths]
 * @property {Function[]} [afterCommitTasks]
 */

async function runTask({ context, work, canGroup }, reader, writeBuffer) {
  const transaction = new BufferedTransaction(context, { reader, writeBuffer, canGroup });
  try {
    const result = await work(transaction);
    const { hasWrites, readPaths, afterCommitTasks } = transaction;
    return { result, hasWrites, readPaths, afterCommitTasks };
  } catch (error) {
    if (isTransientError(error)) throw error;
    return { error };
  }
}

/** Runs each task on its own against one snapshot, without locks, and discards the writes. */
function dryRunTasks(db, tasks) {
  function runAll(firestoreTransaction) {
    const reader = new TransactionReader(db, firestoreTransaction);
    return Promise.all(tasks.map((task) => runTask(task, reader, new WriteBuffer())));
  }
  return db.runTransaction(runAll, { readOnly: true });
}

/** Runs `tasks` in order, each seeing the writes before it, and commits those that succeed. */
async function attemptCommit(db, tasks, prefetchPaths) {
  const outcomes = [];
  let hasSentWrites = false;

  async function runInOrder(firestoreTransaction) {
    const reader = new TransactionReader(db, firestoreTransaction);
    await reader.loadPaths(prefetchPaths);
    let acceptedWrites = new WriteBuffer();
    for (const task of tasks) {
      const writeBuffer = new WriteBuffer(acceptedWrites);
      const outcome = await runTask(task, reader, writeBuffer);
      if (outcome.hasWrites) acceptedWrites = writeBuffer;
      outcomes.push(outcome);
    }
    reader.close();
    acceptedWrites.flushWrites(db, firestoreTransaction);
    hasSentWrites = acceptedWrites.hasOwnWrites;
  }

  try {
    await db.runTransaction(runInOrder, { maxAttempts: 1 });
    return outcomes;
  } catch (error) {
    if (!hasSentWrites || !isConnectionError(error)) throw error;
    logger.error('The outcome of a commit is unknown.', error);
    throw createRefusal('timeout');
  }
}

async function commitTasks(db, tasks, prefetchPaths = []) {
  try {
    return await retryTransientErrors(() => attemptCommit(db, tasks, prefetchPaths));
  } catch (error) {
    if (error instanceof HttpsError) return tasks.map(() => ({ error }));
    if (tasks.length === 1) {
      return [
        { error: error.code === GrpcStatus.ALREADY_EXISTS ? createBusyRefusal(error) : error },
      ];
    }
    // Firestore rejected some task's write, which must not fail the others.
    const outcomes = [];
    for (const task of tasks) outcomes.push(...(await commitTasks(db, [task])));
    return outcomes;
  }
}

/**
 * Runs the `tasks` of one queue group with one commit. A dry run first answers those that are
 * refused or change nothing, and finds the documents to lock for the rest in one round trip.
 * @returns {Promise<Outcome[]>}
 */
export async function commitGroup(db, tasks) {
  if (tasks.length === 1) return commitTasks(db, tasks);

  const dryRuns = await retryTransientErrors(() => dryRunTasks(db, tasks));
  const writingTasks = tasks.filter((_task, index) => dryRuns[index].hasWrites);
  if (writingTasks.length === 0) return dryRuns;

  const paths = dryRuns.flatMap(({ hasWrites, readPaths }) => (hasWrites ? [...readPaths] : []));
  const outcomes = await commitTasks(db, writingTasks, paths);
  return dryRuns.map((dryRun) => (dryRun.hasWrites ? outcomes.shift() : dryRun));
}
