import { getUniqueValues, groupBy, sumBy } from '@fyeka/domain/collections';
import { interleaveLists, rankInterests } from '@fyeka/domain/interests';
import { listDocuments } from '../../core/documents.js';
import { listCategories } from '../categories/listCategories.js';
import { listBestSellers } from './listBestSellers.js';

export const MAX_FEED_INTERESTS = 8;
const PAGE_SIZE = 16;
const RECENT_ORDER_COUNT = 5;
const RECENT_SAVED_COUNT = 10;
// Firestore's limit for an `in` filter.
const MAX_QUERY_CATEGORIES = 30;

async function loadInterests({ db, caller }) {
  const listRecent = (query, count) =>
    listDocuments(query.orderBy('createdAt', 'desc').limit(count));
  const [categories, orders, savedItems] = await Promise.all([
    listCategories(db),
    listRecent(db.collection('orders').where('profileId', '==', caller.id), RECENT_ORDER_COUNT),
    listRecent(db.collection(`profiles/${caller.id}/savedItems`), RECENT_SAVED_COUNT),
  ]);
  const categoryIdsBySource = {
    chosen: getUniqueValues(caller.interests),
    bought: orders
      .filter((order) => order.status !== 'cancelled')
      .flatMap((order) => getUniqueValues(order.lines.map((line) => line.categoryId))),
    saved: savedItems.map((item) => item.categoryId),
  };
  const interests = rankInterests(categoryIdsBySource, categories).slice(0, MAX_FEED_INTERESTS);
  return { categories, interests };
}

/** Returns `categoryId` and its subcategories, except those that are interests of their own. */
function listFeedCategoryIds(categoryId, { categories, interests }) {
  const interestIds = new Set(interests.map((interest) => interest.categoryId));
  const subcategoryIds = categories
    .filter(({ id, parentId }) => parentId === categoryId && !interestIds.has(id))
    .map(({ id }) => id);
  return [categoryId, ...subcategoryIds].slice(0, MAX_QUERY_CATEGORIES);
}

function getReason({ source, categoryId }) {
  return { source, categoryId };
}

/** Ranks the official stores of `listings` by their number of products in it. */
function rankBrands(listings) {
  const officialListings = listings.filter(({ store }) => store.isOfficial);
  return [...groupBy(officialListings, ({ store }) => store.id).values()]
    .sort((first, second) => second.length - first.length)
    .map(([{ store, reason }]) => ({ id: store.id, name: store.name, brand: store.brand, reason }));
}

/**
 * Returns a page of the caller's feed. Each interest has a share of the page by its weight.
 * `cursor` maps each category that has more products to its position.
 */
export async function recommendProducts(context, { cursor }) {
  if (!context.caller) return { items: [], categories: [], brands: [], cursor: null };
  const { categories, interests } = await loadInterests(context);
  const openInterests = interests.filter(({ categoryId }) => !cursor || cursor.has(categoryId));
  const totalWeight = sumBy(openInterests, ({ weight }) => weight);

  async function loadPage(interest) {
    const { categoryId, weight } = interest;
    const page = await listBestSellers(context, {
      categoryIds: listFeedCategoryIds(categoryId, { categories, interests }),
      pageSize: Math.ceil((PAGE_SIZE * weight) / totalWeight),
      cursor: cursor?.get(categoryId),
    });
    const listings = page.listings.map((listing) => ({ ...listing, reason: getReason(interest) }));
    return { listings, cursorEntries: page.cursor ? [[categoryId, page.cursor]] : [] };
  }

  const pages = await Promise.all(openInterests.map(loadPage));
  const listings = interleaveLists(pages.map((page) => page.listings));
  const cursorEntries = pages.flatMap((page) => page.cursorEntries);
  return {
    items: listings.map(({ card, reason }) => ({ ...card, reason })),
    categories: interests.map((interest) => ({
      id: interest.categoryId,
      reason: getReason(interest),
    })),
    brands: rankBrands(listings),
    cursor: cursorEntries.length > 0 ? cursorEntries : null,
  };
}
