import { getDocuments } from '../../core/documents.js';
import { listPage } from '../../core/paging.js';
import { loadProductCards } from './loadProductCards.js';

const PAGE_SIZE = 20;

/** Returns the caller's saved products, newest first. One that is off sale is only an id. */
export async function listSavedProducts(context, { cursor }) {
  const { db, caller } = context;
  const savedItems = db.collection(`profiles/${caller.id}/savedItems`);
  const page = await listPage(savedItems, { cursor, pageSize: PAGE_SIZE });
  const paths = page.items.map(({ id }) => `products/${id}`);
  const listings = await loadProductCards(context, await getDocuments(db, paths));
  const cardsById = new Map(listings.map(({ card }) => [card.id, card]));

  return {
    items: page.items.map(({ id }) => cardsById.get(id) ?? { id, isUnavailable: true }),
    cursor: page.cursor,
  };
}
