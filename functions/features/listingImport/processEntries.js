import { getDocuments } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { getMatchKeys } from '../listings/productRecord.js';
import { getSkuLockPath, lockStoreSkus } from '../listings/skuLock.js';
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
 * store's SKUs, and refreshes the index if another request has locked them since the last batch.
 */
export async function saveEntries(context, job) {
  const progressPath = getSkuLockPath(job.storeId);
  const savedPlans = [];
  let previousBatch = null;

  function getCurrentIndex(skuRevision) {
    if (!previousBatch) return loadListingIndex(context, job.entries);
    if (skuRevision === previousBatch.skuRevision + 1) return previousBatch.index;
    return refreshListingIndex(context, previousBatch.index);
  }

  async function saveBatch(transaction, entries) {
    const skuRevision = await lockStoreSkus(transaction, job.storeId);
    const index = await getCurrentIndex(skuRevision);
    const plans = await planBatch(transaction, job, { entries, index });
    for (const plan of plans) writePlan(transaction, plan);
    transaction.update(progressPath, {
      requestId: job.requestId,
      processedCount: savedPlans.length + plans.length,
      totalCount: job.entries.length,
    });
    return { skuRevision, index, plans };
  }

  try {
    for (const entries of splitIntoBatches(job.entries, BATCH_SIZE)) {
      const work = (transaction) => saveBatch(transaction, entries);
      previousBatch = await runTransaction(context, work, { queueKeys: [progressPath] });
      savedPlans.push(...previousBatch.plans);
    }
  } catch (error) {
    // `busy` promises that nothing changed, which is false once a batch has been committed.
    const isPartial = error.details?.reason === 'busy' && savedPlans.length > 0;
    throw isPartial ? createRefusal('importInterrupted') : error;
  }
  return savedPlans;
}
