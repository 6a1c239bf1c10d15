import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AggregateField } from 'firebase-admin/firestore';
import { getBasePort, TEST_BASE_PORT } from '../../dev/lib/environment.js';
import { findMissingIndexes, formatIndex, readIndexFile } from '../runner/indexCheck.js';
import { createTestShop } from '../support/shop.js';

async function listMissingIndexes(buildQuery) {
  // An id that is not logged, so that these queries do not fail the run's own index check.
  const { db, projectId } = createTestShop({ projectId: `demo-${randomUUID()}` });
  await buildQuery(db).get();
  const missingIndexes = await findMissingIndexes({
    basePort: getBasePort(TEST_BASE_PORT),
    projectIds: [projectId],
    indexFile: await readIndexFile(),
  });
  return missingIndexes.map(formatIndex);
}

const queryOrders = (db) => db.collection('orders').where('profileId', '==', 'asha');

test('the index check accepts a query whose index is declared', async () => {
  const missing = await listMissingIndexes((db) => queryOrders(db).orderBy('createdAt', 'desc'));
  assert.deepEqual(missing, []);
});

test('the index check reports the same query in the other direction', async () => {
  const missing = await listMissingIndexes((db) => queryOrders(db).orderBy('createdAt'));
  assert.deepEqual(missing, ['orders (COLLECTION): profileId ASCENDING, createdAt ASCENDING']);
});

test('the index check reports an aggregation', async () => {
  const aggregation = { sum: AggregateField.sum('discount') };
  const missing = await listMissingIndexes((db) => queryOrders(db).aggregate(aggregation));
  assert.deepEqual(missing, ['orders (COLLECTION): profileId ASCENDING, discount ASCENDING']);
});

test('the index check reports a collection group query on one field', async () => {
  const missing = await listMissingIndexes((db) => db.collectionGroup('cuts').orderBy('amount'));
  assert.deepEqual(missing, ['cuts (COLLECTION_GROUP): amount ASCENDING']);
});
