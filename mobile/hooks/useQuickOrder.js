import { getLineId } from '@fyeka/domain/cartLines';
import { getFlashBoundaries } from '@fyeka/domain/pricing';
import { quoteCart } from '@fyeka/domain/quote';
import { useState } from 'react';

import { getCachedCatalog } from '../lib/cartCatalog';
import { fetchBoughtProductPage, fetchStoreProductPage } from '../lib/quickOrder';
import { useAccount } from './useAccount';
import { usePagedCall } from './usePagedCall';
import { useServerTime } from './useServerTime';

/** Pages through a store's products on sale. `request` is `{ storeId, text }`. */
export function useQuickOrderProducts(request) {
  return usePagedCall(['products', 'quickOrder', request], (cursor) =>
    fetchStoreProductPage(request, cursor),
  );
}

export function useBoughtProducts() {
  const { uid } = useAccount();
  return usePagedCall(['orders', 'boughtProducts', uid], (cursor) =>
    fetchBoughtProductPage(uid, cursor),
  );
}

/** The typed lines of a quick order, priced from the cached catalog, so that typing sends no request. */
export function useQuickOrderDraft() {
  const { uid } = useAccount();
  const [linesById, setLinesById] = useState({});
  const lines = Object.values(linesById).filter(({ qty }) => qty > 0);
  const catalog = getCachedCatalog();
  const products = lines.map(({ productId }) => catalog.products[productId]).filter(Boolean);
  const now = useServerTime(products.flatMap(getFlashBoundaries));

  return {
    quote: quoteCart({ lines, catalog, voucher: null, region: null, buyerId: uid, now }),
    setLine: (line) => setLinesById((current) => ({ ...current, [getLineId(line)]: line })),
    clearLines: () => setLinesById({}),
  };
}
