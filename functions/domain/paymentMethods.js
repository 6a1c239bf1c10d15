import { CASH_ON_DELIVERY_LIMIT } from './limits.js';

export const PAYMENT_METHODS = ['mobile', 'card', 'bank', 'cod'];

export function isGatewayMethod(method) {
  return method === 'mobile' || method === 'card';
}

function findGatewayProblem(limits, total) {
  if (!limits) return { reason: 'paymentMethodUnavailable' };
  // A total of 0 never reaches the gateway.
  if (total > 0 && total < limits.minAmount) {
    return { reason: 'paymentBelowMinimum', minAmount: limits.minAmount };
  }
  if (total > limits.maxAmount) {
    return { reason: 'paymentAboveMaximum', maxAmount: limits.maxAmount };
  }
  return null;
}

function findBankProblem({ settings, signInMethods }, hasPhone) {
  if (!settings.bankAccount) return { reason: 'paymentMethodUnavailable' };
  // A 72-hour hold needs a verified phone, unless the shop cannot verify one.
  return !hasPhone && signInMethods.includes('phone') ? { reason: 'phoneRequired' } : null;
}

function findCashProblem(stores, total) {
  if (total > CASH_ON_DELIVERY_LIMIT) {
    return { reason: 'cashLimit', limit: CASH_ON_DELIVERY_LIMIT };
  }
  const blockedStore = stores.find((store) => !store.acceptsCash);
  return blockedStore ? { reason: 'storeTakesNoCash', storeName: blockedStore.name } : null;
}

/** Returns why an order of `total` from `stores` cannot be paid by `method`, or null. */
export function findPaymentMethodProblem(method, { total, stores, hasPhone, shopConfig }) {
  if (method === 'cod') return findCashProblem(stores, total);
  if (method === 'bank') return findBankProblem(shopConfig, hasPhone);
  return findGatewayProblem(shopConfig.gatewayMethods[method], total);
}

/** Returns `{ method, problem }` for each of `methods` that the shop offers at all. */
export function listPaymentOptions(methods, order) {
  return methods
    .map((method) => ({ method, problem: findPaymentMethodProblem(method, order) }))
    .filter(({ problem }) => problem?.reason !== 'paymentMethodUnavailable');
}

/** Returns `preferredMethod` if it is usable, otherwise the first usable of `options`, or null. */
export function selectPaymentMethod(options, preferredMethod) {
  const usableMethods = options.filter(({ problem }) => !problem).map(({ method }) => method);
  return usableMethods.includes(preferredMethod) ? preferredMethod : (usableMethods[0] ?? null);
}
