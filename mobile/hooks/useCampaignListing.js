import { useCartQuote } from './useCartQuote';

/** Reports what the seller changed since `campaign` started: a hidden listing or a lower price. */
export function useCampaignListing({ productId, variantId, currentPrice }) {
  const { query, quote } = useCartQuote([{ productId, variantId, qty: 1 }]);
  const retailPrice = query.data?.products[productId]?.retailPrice ?? currentPrice;
  return {
    isUnavailable: Boolean(query.data) && quote.lines[0].problem?.reason === 'productUnavailable',
    price: Math.min(currentPrice, retailPrice),
  };
}
