import { DEAL_LEAD_TIME_MS } from '@fyeka/domain/dealSchedule';
import { HOUR_MS } from '@fyeka/domain/time';
import { buildSaleCards, buildVoucherCards } from './dealCards.js';
import { queryDeals, readPage } from './dealQueries.js';

const MAX_PAGES_SCANNED = 4;
const NEXT_PAGE_SIZE = 20;
const CARD_BUILDERS = { flashSales: buildSaleCards, vouchers: buildVoucherCards };

/** Page sizes of the live and upcoming lists, and how far ahead the upcoming ones look. */
const HOME_LIMITS = { saleCount: 8, voucherCount: 3, upcomingCount: 8, horizonMs: HOUR_MS };
const DEALS_TAB_LIMITS = {
  saleCount: 7,
  voucherCount: 5,
  upcomingCount: 12,
  horizonMs: DEAL_LEAD_TIME_MS,
};

/** Reads further pages to replace deals that cannot be used, up to MAX_PAGES_SCANNED. */
async function listCards(db, pageRequest) {
  const items = [];
  let { cursor } = pageRequest;
  for (let pageCount = 0; pageCount < MAX_PAGES_SCANNED; pageCount += 1) {
    const page = await readPage(db, { ...pageRequest, cursor });
    items.push(...(await CARD_BUILDERS[pageRequest.collection](page.items, db)));
    cursor = page.cursor;
    if (!cursor || items.length >= pageRequest.pageSize) break;
  }
  return { items, cursor };
}

function queryPublicDeals(context, collection, status) {
  const query = queryDeals(context, collection, status);
  return collection === 'vouchers' ? query.where('listed', '==', true) : query;
}

function listLiveCards(context, collection, { pageSize, cursor }) {
  const query = queryPublicDeals(context, collection, 'live');
  return listCards(context.db, { collection, query, pageSize, cursor });
}

function listUpcomingCards(context, collection, { pageSize, horizonMs, cursor }) {
  const scheduledQuery = queryPublicDeals(context, collection, 'scheduled');
  const query = scheduledQuery.where('startAt', '<=', context.now + horizonMs);
  return listCards(context.db, { collection, query, pageSize, cursor });
}

async function listFirstPage(context, limits) {
  const upcomingPage = { pageSize: limits.upcomingCount, horizonMs: limits.horizonMs };
  const [liveSales, upcomingSales, liveVouchers, upcomingVouchers] = await Promise.all([
    listLiveCards(context, 'flashSales', { pageSize: limits.saleCount }),
    listUpcomingCards(context, 'flashSales', upcomingPage),
    listLiveCards(context, 'vouchers', { pageSize: limits.voucherCount }),
    listUpcomingCards(context, 'vouchers', upcomingPage),
  ]);
  return {
    items: [...liveSales.items, ...upcomingSales.items],
    vouchers: [...liveVouchers.items, ...upcomingVouchers.items],
    cursor: liveSales.cursor,
    upcomingCursor: upcomingSales.cursor,
    voucherCursor: liveVouchers.cursor,
  };
}

/** Returns Home's deals. Those that start soon are included, so the app can show them on time. */
export async function listLiveDeals(context) {
  const { items, vouchers } = await listFirstPage(context, HOME_LIMITS);
  return { flashSales: items, vouchers };
}

/** Returns the first page of every list, each with its cursor, or the page of `list` after `cursor`. */
export function listDeals(context, { list, cursor }) {
  if (!cursor) return listFirstPage(context, DEALS_TAB_LIMITS);
  const page = { pageSize: NEXT_PAGE_SIZE, horizonMs: DEALS_TAB_LIMITS.horizonMs, cursor };
  if (list === 'upcomingSales') return listUpcomingCards(context, 'flashSales', page);
  return listLiveCards(context, list, page);
}
