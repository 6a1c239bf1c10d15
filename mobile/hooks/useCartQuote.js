import { getLineId } from '@fyeka/domain/cartLines';
import { MAX_ORDER_LINES } from '@fyeka/domain/limits';
import { findLiveFlashWindow, getFlashBoundaries } from '@fyeka/domain/pricing';
import { quoteCart } from '@fyeka/domain/quote';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CART_CATALOG_KEY, getCachedCatalog, getCartCatalog } from '../lib/cartCatalog';
import { useAccount } from './useAccount';
import { useServerQuery } from './useServerQuery';
import { useServerTime } from './useServerTime';
import { useShopConfig } from './useShopConfig';

function useCatalogQuery(lines, { persist, enabled }) {
  const queryClient = useQueryClient();
  const items = lines
    .map(({ productId, variantId = null, slashId = null }) => ({ productId, variantId, slashId }))
    .sort((first, second) => (getLineId(first) < getLineId(second) ? -1 : 1));
  const query = useServerQuery([...CART_CATALOG_KEY, persist, items], () => getCartCatalog(items), {
    persist,
    enabled,
  });

  // Each set of lines has its own key, and persisted queries are never garbage collected.
  const { dataUpdatedAt } = query;
  useEffect(() => {
    if (!persist || !dataUpdatedAt) return;
    queryClient.removeQueries({ queryKey: [...CART_CATALOG_KEY, persist], type: 'inactive' });
  }, [queryClient, persist, dataUpdatedAt]);

  return query;
}

/**
 * Prices `lines` as the server will, again on every change of quantity. Until `query` has loaded,
 * `catalog` is built from the cache, and the lines that it cannot price are in `unpricedLines`.
 *
 * @param {object} [options]
 * @param {object | null} [options.voucher] The result of `checkVoucher`.
 * @param {string | null} [options.region] The destination; without it, delivery is left out.
 * @param {'private' | null} [options.persist] Keeps the catalog across restarts.
 * @param {boolean} [options.enabled] False suspends fetching.
 */
export function useCartQuote(
  lines,
  { voucher = null, region = null, persist = null, enabled = true } = {},
) {
  const { uid } = useAccount();
  const settings = useShopConfig().data?.settings;
  const query = useCatalogQuery(lines, { persist, enabled });
  const catalog = query.data ?? getCachedCatalog();

  const canPriceLine = ({ productId, slashId }) =>
    Boolean(
      query.data || (catalog.products[productId] && (!slashId || catalog.campaigns[slashId])),
    );
  const products = lines.map(({ productId }) => catalog.products[productId]).filter(Boolean);
  const now = useServerTime(products.flatMap(getFlashBoundaries));

  // A catalog holds only the sales that were live when it was fetched.
  const liveWindows = products.map((product) => findLiveFlashWindow(product, now)).filter(Boolean);
  const isSaleMissing =
    Boolean(query.data) && liveWindows.some(({ id }) => !catalog.flashSales[id]);
  const { refetch } = query;
  useEffect(() => {
    if (isSaleMissing) refetch();
  }, [isSaleMissing, refetch]);

  const hasDelivery = Boolean(region && settings);
  const quote = quoteCart({
    lines: lines.filter(canPriceLine),
    catalog,
    voucher,
    region: hasDelivery ? region : null,
    buyerId: uid,
    settings,
    now,
  });
  const unpricedLines = lines.filter((line) => !canPriceLine(line));
  const canOrder =
    unpricedLines.length === 0 &&
    quote.lines.length <= MAX_ORDER_LINES &&
    quote.lines.every((line) => !line.problem);
  return { query, catalog, quote, unpricedLines, hasDelivery, canOrder };
}
