import { setImmediate } from 'node:timers/promises';

/**
 * Returns `readSnapshots(references)`. Calls made in one turn of the event loop share one call of
 * `getAll`, which reads each document once. Nothing is cached, so no result predates its call.
 * @param {(references: object[]) => Promise<object[]>} getAll
 */
export function createBatchedReader(getAll) {
  let openBatch = null;

  async function readBatch(referencesByPath) {
    await setImmediate();
    openBatch = null;
    const snapshots = await getAll([...referencesByPath.values()]);
    return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  }

  return async function readSnapshots(references) {
    if (references.length === 0) return [];
    if (!openBatch) {
      const referencesByPath = new Map();
      openBatch = { referencesByPath, result: readBatch(referencesByPath) };
    }
    for (const reference of references) openBatch.referencesByPath.set(reference.path, reference);
    const snapshotsByPath = await openBatch.result;
    return references.map(({ path }) => snapshotsByPath.get(path));
  };
}
