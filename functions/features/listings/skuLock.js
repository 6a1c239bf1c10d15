/** The document that also holds the progress of the store's latest import. */
export function getSkuLockPath(storeId) {
  return `listingImports/${storeId}`;
}

/**
 * Serializes the transactions that assign SKUs in a store, and returns their count, this one
 * included. It must write as well as read, because Firestore lets transactions share a read lock.
 */
export async function lockStoreSkus(transaction, storeId) {
  const path = getSkuLockPath(storeId);
  const lock = await transaction.get(path);
  const skuRevision = (lock?.skuRevision ?? 0) + 1;
  transaction.set(path, { ...lock, skuRevision });
  return skuRevision;
}
