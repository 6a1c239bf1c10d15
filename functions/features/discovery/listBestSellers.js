import { groupBy } from '@fyeka/domain/collections';
import { interleaveLists } from '@fyeka/domain/interests';
import { FieldPath } from 'firebase-admin/firestore';
import { listDocuments } from '../../core/documents.js';
import { loadBuyableCards } from './loadProductCards.js';

// Bounds on the further reads that replace products that cannot be bought.
const MAX_QUERY_COUNT = 3;
const REFILL_SIZE = 20;

function createQuery(db, categoryIds) {
  const products = db.collection('products').where('active', '==', true);
  return (categoryIds ? products.where('categoryId', 'in', categoryIds) : products)
    .orderBy('soldCount', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
}

function alternateStores(listings) {
  return interleaveLists([...groupBy(listings, ({ store }) => store.id).values()]);
}

/**
 * Returns a page of the best-selling products that the caller can buy, as `{ card, store }`.
 * @param {object} options
 * @param {string[]} [options.categoryIds] At most 30.
 * @param {[soldCount: number, id: string]} [options.cursor]
 */
export async function listBestSellers(context, { categoryIds, pageSize, cursor }) {
  const query = createQuery(context.db, categoryIds);
  const listings = [];
  let nextCursor = cursor;
  for (let queryCount = 0; queryCount < MAX_QUERY_COUNT; queryCount += 1) {
    const limit = queryCount === 0 ? pageSize : REFILL_SIZE;
    const pageQuery = nextCursor ? query.startAfter(...nextCursor) : query;
    const products = await listDocuments(pageQuery.limit(limit));
    const buyableListings = await loadBuyableCards(context, products);
    listings.push(...buyableListings.slice(0, pageSize - listings.length));

    const isPageFull = listings.length === pageSize;
    const lastProduct = isPageFull
      ? products.find(({ id }) => id === listings.at(-1).card.id)
      : products[limit - 1];
    nextCursor = lastProduct ? [lastProduct.soldCount, lastProduct.id] : null;
    if (isPageFull || !nextCursor) break;
  }
  return { listings: alternateStores(listings), cursor: nextCursor };
}
