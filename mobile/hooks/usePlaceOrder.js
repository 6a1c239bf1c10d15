import { invalidateQueryKeys } from '../lib/queryClient';
import { SHOP_CONFIG_KEY } from '../lib/shopConfig';
import { submitOrder } from '../store/checkoutStore';
import { useAction } from './useAction';

const QUOTE_KEYS = [['products'], ['vouchers'], ['addresses'], SHOP_CONFIG_KEY];
const ORDER_KEYS = [['products'], ['vouchers'], ['orders'], ['flashSales'], ['slashCampaigns']];

/** Refreshes what a new order changes. */
export function invalidateOrderQueries() {
  invalidateQueryKeys(ORDER_KEYS);
}

/**
 * An action that resolves to the new order's id, or to null if there is no order to show yet.
 *
 * @param {(serverQuote: object) => Promise<boolean>} options.confirmNewTotal Asks the shopper
 *   whether to order at the server's total, when that is not the expected one.
 */
export function usePlaceOrder({ isFromCart, confirmNewTotal }) {
  async function placeOrder(order) {
    try {
      const orderId = await submitOrder(order, { isFromCart });
      if (orderId) invalidateOrderQueries();
      return orderId;
    } catch (error) {
      invalidateQueryKeys(QUOTE_KEYS);
      if (error.reason !== 'totalChanged') throw error;
      const isAccepted = await confirmNewTotal(error.values);
      return isAccepted ? placeOrder({ ...order, expectedTotal: error.values.total }) : null;
    }
  }
  return useAction(placeOrder);
}
