import {
  isGatewayMethod,
  listPaymentOptions,
  PAYMENT_METHODS,
  selectPaymentMethod,
} from '@fyeka/domain/paymentMethods';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { retryPayment } from '../lib/checkout';
import { useAction } from './useAction';
import { useLiveDocument } from './useLiveDocument';
import { usePaymentForm } from './usePaymentForm';
import { useShopConfig } from './useShopConfig';

/** A live query for `{ order, payment }`, where `payment` is the order's current attempt. */
export function useOrderPayment(orderId) {
  const orderQuery = useLiveDocument('orders', orderId);
  const order = orderQuery.data;
  const paymentQuery = useLiveDocument('payments', order?.paymentId, {
    placeholderData: keepPreviousData,
  });
  if (!order) return orderQuery;
  return { ...paymentQuery, data: paymentQuery.data && { order, payment: paymentQuery.data } };
}

/** The choice of method and the form that start another attempt to pay for `order`. */
export function usePaymentRetry(order, payment) {
  const shopConfig = useShopConfig().data;
  const [preferredMethod, selectMethod] = useState(payment.method);
  const gatewayMethods = PAYMENT_METHODS.filter(isGatewayMethod);
  const options = shopConfig
    ? listPaymentOptions(gatewayMethods, { total: order.total, shopConfig })
    : [];
  const method = selectPaymentMethod(options, preferredMethod);
  const form = usePaymentForm({
    input: { orderId: order.id, paymentMethod: method },
    defaultPhone: payment.payerPhone ?? order.buyerPhone,
    action: useAction(retryPayment),
  });
  return { options, method, selectMethod, form };
}
