import { findDefaultAddress } from '@fyeka/domain/address';
import {
  listPaymentOptions,
  PAYMENT_METHODS,
  selectPaymentMethod,
} from '@fyeka/domain/paymentMethods';
import { useState } from 'react';

import { setCartLineQty } from '../store/cartStore';
import { setBuyNowLineQty, useCheckoutStore } from '../store/checkoutStore';
import { useAccount } from './useAccount';
import { useAddresses } from './useAddresses';
import { useCartLines } from './useCart';
import { useCartQuote } from './useCartQuote';
import { useCartVoucher } from './useCartVoucher';
import { useShopConfig } from './useShopConfig';

function useAddressChoice() {
  const query = useAddresses();
  const [addressId, selectAddress] = useState(null);
  const addresses = query.data ?? [];
  const address = addresses.find(({ id }) => id === addressId) ?? findDefaultAddress(addresses);
  return { query, addresses, address, selectAddress };
}

function usePaymentChoice({ quote, catalog }) {
  const { profile } = useAccount();
  const query = useShopConfig();
  const lastMethod = useCheckoutStore((state) => state.lastPaymentMethod);
  const lastPayerPhone = useCheckoutStore((state) => state.lastPayerPhone);
  const [preferredMethod, selectMethod] = useState(lastMethod);

  const order = {
    total: quote.total,
    stores: quote.parcels.map(({ storeId }) => catalog.stores[storeId]),
    hasPhone: Boolean(profile.phone),
    shopConfig: query.data,
  };
  const options = query.data ? listPaymentOptions(PAYMENT_METHODS, order) : [];
  const method = selectPaymentMethod(options, preferredMethod);
  return { query, options, method, selectMethod, payerPhone: lastPayerPhone ?? profile.phone };
}

/** The choices and prices of a checkout of the cart or of the Buy-now lines. */
export function useCheckout({ isFromCart }) {
  const cartLines = useCartLines();
  const buyNowLines = useCheckoutStore((state) => state.buyNowLines);
  const lines = isFromCart ? cartLines : buyNowLines;

  const delivery = useAddressChoice();
  const cartVoucher = useCartVoucher();
  const pricing = useCartQuote(lines, {
    voucher: cartVoucher.voucher,
    region: delivery.address?.region,
    persist: isFromCart ? 'private' : null,
  });
  const payment = usePaymentChoice(pricing);

  const queries = [delivery.query, pricing.query, payment.query];
  if (cartVoucher.code) queries.push(cartVoucher.query);
  const pendingQueries = queries.filter(({ data }) => data === undefined);

  return {
    lines,
    setLineQty: isFromCart ? setCartLineQty : setBuyNowLineQty,
    delivery,
    cartVoucher,
    pricing,
    payment,
    isLoaded: pendingQueries.length === 0,
    hasLoadError: pendingQueries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
