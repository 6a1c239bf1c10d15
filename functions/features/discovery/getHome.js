import { listDocuments } from '../../core/documents.js';
import { getShopConfig } from '../../core/settings.js';
import { listCategories } from '../categories/listCategories.js';
import { listLiveDeals } from '../deals/listLiveDeals.js';
import { listBestSellers } from './listBestSellers.js';

const POPULAR_PRODUCT_COUNT = 16;
const OFFICIAL_STORE_COUNT = 12;

async function listOfficialStores(db) {
  const query = db
    .collection('stores')
    .where('status', '==', 'active')
    .where('isOfficial', '==', true);
  return listDocuments(query.select('name', 'brand').limit(OFFICIAL_STORE_COUNT));
}

/** Returns all of Home but the recommendations. It needs no search index, so it starts quickly. */
export async function getHome(context) {
  const [categories, deals, officialStores, bestSellers] = await Promise.all([
    listCategories(context.db),
    listLiveDeals(context),
    listOfficialStores(context.db),
    listBestSellers(context, { pageSize: POPULAR_PRODUCT_COUNT }),
  ]);
  return {
    categories,
    flashSales: deals.flashSales,
    vouchers: deals.vouchers,
    officialStores,
    popularProducts: bestSellers.listings.map(({ card }) => card),
    config: getShopConfig(context),
  };
}
