import { getUniqueValues, indexById } from '@fyeka/domain/collections';
import { getCampaignTerms, getOfferStatus } from '@fyeka/domain/slashRule';
import { FieldPath } from 'firebase-admin/firestore';
import { getDocuments, listDocuments } from '../../core/documents.js';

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
  const firstPage = query
    .orderBy('savedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE);
  const rules = await listDocuments(cursor ? firstPage.startAfter(...cursor) : firstPage);
  const productPaths = rules.map((rule) => `products/${rule.id}`);
  const products = await getDocuments(db, productPaths);
  const storePaths = getUniqueValues(products.map((product) => `stores/${product.storeId}`));
  const stores = indexById(await getDocuments(db, storePaths));

  const lastRule = rules.at(-1);
  return {
    items: products.map((product, index) =>
      summarizeRule(rules[index], product, stores[product.storeId]),
    ),
    cursor: rules.length === PAGE_SIZE ? [lastRule.savedAt, lastRule.id] : null,
  };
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
