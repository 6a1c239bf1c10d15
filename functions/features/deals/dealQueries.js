import { listDocuments } from '../../core/documents.js';
import { createRefusal } from '../../core/refusal.js';

const STATUS_FILTERS = {
  live: (query, now) =>
    query.where('endAt', '>', now).where('startAt', '<=', now).orderBy('endAt').orderBy('startAt'),
  scheduled: (query, now) => query.where('startAt', '>', now).orderBy('startAt'),
  ended: (query, now) => query.where('endAt', '<=', now).orderBy('endAt', 'desc'),
};

export function queryDeals({ db, now }, type, status) {
  return STATUS_FILTERS[status](db.collection(type), now);
}

/** Reads one page of `query` on `collection`. A cursor is the id of the last document read. */
export async function readPage(db, { collection, query, cursor, pageSize }) {
  // The extra document shows whether there is a next page.
  let pageQuery = query.limit(pageSize + 1);
  if (cursor) {
    const snapshot = await db.collection(collection).doc(cursor).get();
    if (!snapshot.exists) throw createRefusal('invalidInput', { field: 'cursor' });
    pageQuery = pageQuery.startAfter(snapshot);
  }
  const documents = await listDocuments(pageQuery);
  const items = documents.slice(0, pageSize);
  return { items, cursor: documents.length > pageSize ? items.at(-1).id : null };
}
