import { getDocuments } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getMatchKeys } from '../listings/productRecord.js';
import { loadListingIndex, refreshListingIndex, splitIntoBatches } from './listingIndex.js';
import { planBatch } from './planBatch.js';

// Keeps a commit, with the index entries of its search keys, under Firestore's 10 MiB.
const BATCH_SIZE = 250;

/** Returns the EntryPlans that `saveEntries` would apply. */
export async function previewEntries(context, job) {
  const reader = { now: context.now, getAll: (paths) => getDocuments(context.db, paths) };
  const index = await loadListingIndex(context, job.entries);
  const plans = [];
  for (const entries of splitIntoBatches(job.entries, BATCH_SIZE)) {
    plans.push(...(await planBatch(reader, job, { entries, index })));
  }
  return plans;
}

function writePlan(transaction, { outcome, product }) {
  if (outcome !== 'created' && outcome !== 'updated') return;
  transaction.set(`products/${product.id}`, { ...product, ...getMatchKeys(product) });
}

/**
 * Saves `job.entries`, one transaction per batch, and returns their EntryPlans. Each batch locks the
 * store's progress document and then refreshes the index, so it sees what a concurrent import created.
 */
export async function saveEntries(context, job) {
  const progressPath = `listingImports/${job.storeId}`;
  const savedPlans = [];
  let committedIndex = null;

  async function saveBatch(transaction, entries) {
    await transaction.get(progressPath);
    const index = committedIndex
      ? await refreshListingIndex(context, committedIndex)
      : await loadListingIndex(context, job.entries);
    const plans = await planBatch(transaction, job, { entries, index });
    for (const plan of plans) writePlan(transaction, plan);
    transaction.set(progressPath, {
      requestId: job.requestId,
      processedCount: savedPlans.length + plans.length,
      totalCount: job.entries.length,
    });
    return { index, plans };
  }

  try {
    for (const entries of splitIntoBatches(job.entries, BATCH_SIZE)) {
      const { index, plans } = await runTransaction(
        context,
        (transaction) => saveBatch(transaction, entries),
        {
          queueKeys: [progressPath],
        },
      );
      committedIndex = index;
      savedPlans.push(...plans);
    }
  } catch (error) {
    // `busy` promises that nothing changed, which is false once a batch has been committed.
    const isPartial = error.details?.reason === 'busy' && savedPlans.length > 0;
    throw isPartial ? createRefusal('importInterrupted') : error;
  }
  return savedPlans;
}
