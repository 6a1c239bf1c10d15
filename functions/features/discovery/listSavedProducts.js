import { FieldPath } from 'firebase-admin/firestore';
import { getDocuments, listDocuments } from '../../core/documents.js';
import { loadProductCards } from './loadProductCards.js';

const PAGE_SIZE = 20;

/** Returns the caller's saved products, newest first. One that is off sale is only an id. */
export async function listSavedProducts(context, { cursor }) {
  const { db, caller } = context;
  const query = db
    .collection(`profiles/${caller.id}/savedItems`)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE);
  const savedItems = await listDocuments(cursor ? query.startAfter(...cursor) : query);
  const paths = savedItems.map(({ id }) => `products/${id}`);
  const listings = await loadProductCards(context, await getDocuments(db, paths));
  const cardsById = new Map(listings.map(({ card }) => [card.id, card]));

  const lastItem = savedItems[PAGE_SIZE - 1];
  return {
    items: savedItems.map(({ id }) => cardsById.get(id) ?? { id, isUnavailable: true }),
    cursor: lastItem ? [lastItem.createdAt, lastItem.id] : null,
  };
}
