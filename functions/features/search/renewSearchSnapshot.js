import { applyChanges } from './applyChanges.js';
import { deleteExpiredChunks, loadSnapshot, saveSnapshot } from './snapshot.js';

/** Merges recent changes into the snapshot, so that a new search instance has few to read. */
export async function renewSearchSnapshot(context) {
  const catalog = await loadSnapshot(context.db);
  const changeCount = await applyChanges(context.db, catalog);
  if (changeCount === 0) return { processedCount: 0, failedCount: 0 };

  await saveSnapshot(context, catalog);
  const { failedCount } = await deleteExpiredChunks(context);
  return { processedCount: changeCount, failedCount };
}
