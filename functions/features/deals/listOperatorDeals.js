import { getDocumentsById } from '../../core/documents.js';
import { summarizeProduct } from './dealCards.js';
import { queryDeals, readPage } from './dealQueries.js';

const PAGE_SIZE = 20;

async function readRepeatPage({ db }, { type, cursor }) {
  const collection = 'dealRepeats';
  const query = db.collection(collection).where('type', '==', type).where('active', '==', true);
  const page = await readPage(db, { collection, query, cursor, pageSize: PAGE_SIZE });
  const items = page.items.map(({ terms, ...repeat }) => ({
    ...terms,
    ...repeat,
    repeatId: repeat.id,
  }));
  return { ...page, items };
}

function readDealPage(context, { type, status, cursor }) {
  const query = queryDeals(context, type, status);
  return readPage(context.db, { collection: type, query, cursor, pageSize: PAGE_SIZE });
}

/** Pages through the deals of one `type` and `status`. The status 'daily' lists active repeats. */
export async function listOperatorDeals(context, input) {
  const readItems = input.status === 'daily' ? readRepeatPage : readDealPage;
  const page = await readItems(context, input);
  if (input.type === 'vouchers') return page;

  const productIds = page.items.map((sale) => sale.productId);
  const products = await getDocumentsById(context.db, 'products', productIds);
  const items = page.items.map(({ sellerPrices, ...sale }) => ({
    ...sale,
    ...summarizeProduct(products[sale.productId]),
  }));
  return { ...page, items };
}
