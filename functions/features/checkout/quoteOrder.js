import { findPaymentMethodProblem } from '@fyeka/domain/paymentMethods';
import { quoteCart } from '@fyeka/domain/quote';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { getShopConfig } from '../../core/settings.js';
import { getUsableVoucher } from '../voucherUses/voucherUses.js';
import { loadCartCatalog } from './cartCatalog.js';

function checkLines(quote, catalog) {
  for (const { id, productId, problem } of quote.lines) {
    const title = catalog.products[productId]?.title ?? '';
    throwIfProblem(problem, { lineId: id, productId, title });
  }
}

function checkTotal(quote, expectedTotal) {
  if (quote.total === expectedTotal) return;
  const { subtotal, discount, deliveryFee, total } = quote;
  const lines = quote.lines.map(({ id, unitPrice, priceSource, exceededFlashAllowance }) => ({
    id,
    unitPrice,
    priceSource,
    exceededFlashAllowance,
  }));
  throw createRefusal('totalChanged', {
    expectedTotal,
    total,
    subtotal,
    discount,
    deliveryFee,
    lines,
  });
}

/** Prices an order request on the server, and refuses unless it can be placed as the buyer saw it. */
export async function quoteOrder(context, getAll, { request, region }) {
  const { caller, now, settings } = context;
  const { lines, voucherId, paymentMethod, expectedTotal } = request;
  const catalog = await loadCartCatalog(context, getAll, lines);
  const voucher = voucherId ? await getUsableVoucher(context, getAll, voucherId) : null;
  const quote = quoteCart({ lines, catalog, voucher, region, buyerId: caller.id, settings, now });

  checkLines(quote, catalog);
  throwIfProblem(quote.voucherProblem, { field: 'voucherCode' });
  checkTotal(quote, expectedTotal);
  const methodProblem = findPaymentMethodProblem(paymentMethod, {
    total: quote.total,
    stores: Object.values(catalog.stores),
    hasPhone: Boolean(caller.phone),
    shopConfig: getShopConfig(context),
  });
  throwIfProblem(methodProblem, { field: 'paymentMethod' });
  return { catalog, quote };
}
