import { getUniqueValues } from '@fyeka/domain/collections';
import { planReorder } from '@fyeka/domain/reorder';

import { getServerTime } from '../lib/clock';
import { fetchProductCatalog } from '../lib/quickOrder';
import { useAction } from './useAction';

async function fetchReorderPlan({ lines, profileId }) {
  const catalog = await fetchProductCatalog(
    getUniqueValues(lines.map(({ productId }) => productId)),
  );
  return planReorder({ orderLines: lines, catalog, buyerId: profileId, now: getServerTime() });
}

/** An action that compares an order with today's prices and stock, and passes the plan to `onSuccess`. */
export const useReorder = (onSuccess) => useAction(fetchReorderPlan, { onSuccess });
