import { createTestShop } from '../../support/shop.js';

const SUBCOLLECTIONS = ['inbox', 'mediaFiles'];
// These hold random ids, or a count that depends on the order of the jobs.
const UNCOMPARED_COLLECTIONS = ['audits', 'searchSnapshots', 'searchSnapshotChunks'];

async function listSnapshots({ db }) {
  const queries = [
    ...(await db.listCollections()),
    ...SUBCOLLECTIONS.map((name) => db.collectionGroup(name)),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));
  return results.flatMap(({ docs }) => docs);
}

/** Returns a new shop with the documents, clock and providers of `shop`. */
export async function copyShop(shop) {
  const copy = createTestShop({ services: shop.services });
  const batch = copy.db.batch();
  for (const snapshot of await listSnapshots(shop)) {
    batch.set(copy.db.doc(snapshot.ref.path), snapshot.data());
  }
  await batch.commit();
  return copy;
}

/** Returns all data of `shop`, without what differs between two correct runs of the jobs. */
export async function readShopState(shop) {
  const documents = {};
  const inboxItems = [];
  for (const snapshot of await listSnapshots(shop)) {
    const { parent, path } = snapshot.ref;
    const { changedAt, ...data } = snapshot.data();
    if (parent.id === 'inbox') inboxItems.push(`${parent.path} ${data.kind} ${data.link}`);
    else if (!UNCOMPARED_COLLECTIONS.includes(parent.id)) documents[path] = data;
  }
  return { documents, inboxItems: inboxItems.sort() };
}
