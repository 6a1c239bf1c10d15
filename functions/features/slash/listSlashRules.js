import { getCampaignTerms, getOfferStatus } from '@fyeka/domain/slashRule';
import { getDocumentsById } from '../../core/documents.js';
import { listPage } from '../../core/paging.js';

const PAGE_SIZE = 20;

function summarizeRule(rule, product, store) {
  const isListed = product.active && store.status === 'active';
  return {
    id: rule.id,
    title: product.title,
    image: product.images[0] ?? null,
    categoryId: product.categoryId,
    startPrice: getCampaignTerms(product, rule).startPrice,
    floorPrice: rule.floorPrice,
    helpersNeeded: rule.helpersNeeded,
    quota: rule.quota,
    quotaUsed: rule.quotaUsed,
    status: getOfferStatus({ ...product, active: isListed }, rule),
  };
}

async function listRulePage(db, query, cursor) {
  const page = await listPage(query, { cursor, pageSize: PAGE_SIZE, sortField: 'savedAt' });
  const productIds = page.items.map((rule) => rule.id);
  const products = await getDocumentsById(db, 'products', productIds);
  const storeIds = Object.values(products).map((product) => product.storeId);
  const stores = await getDocumentsById(db, 'stores', storeIds);
  const items = page.items.map((rule) => {
    const product = products[rule.id];
    return summarizeRule(rule, product, stores[product.storeId]);
  });
  return { items, cursor: page.cursor };
}

export function listSlashRules({ db }, { cursor }) {
  return listRulePage(db, db.collection('slashRules'), cursor);
}

/** Lists the rules under which a campaign can start. A page with a cursor may be short. */
export async function listSlashOffers({ db, services }, { cursor }) {
  if (!services.sms) return { items: [], cursor: null };
  const query = db.collection('slashRules').where('active', '==', true);
  const page = await listRulePage(db, query, cursor);
  return { ...page, items: page.items.filter((offer) => offer.status === 'open') };
}
