import { MAX_LINE_QTY, MAX_ORDER_LINES } from '@fyeka/domain/limits';
import { PAYMENT_METHODS } from '@fyeka/domain/paymentMethods';
import { z } from 'zod';
import {
  amountSchema,
  codeSchema,
  idSchema,
  phoneSchema,
  requestIdSchema,
} from '../../core/schemas.js';

const itemSchema = z.strictObject({
  productId: idSchema,
  variantId: idSchema.nullish(),
  slashId: idSchema.nullish(),
});

export const getCartCatalogSchema = z.strictObject({
  lines: z.array(itemSchema).max(MAX_ORDER_LINES),
});

export const checkVoucherSchema = z.strictObject({ voucherCode: codeSchema });

export const closeOrderRequestSchema = z.strictObject({ requestId: requestIdSchema });

export const placeOrderSchema = z.strictObject({
  requestId: requestIdSchema,
  lines: z
    .array(itemSchema.extend({ qty: z.int().min(1).max(MAX_LINE_QTY) }))
    .min(1)
    .max(MAX_ORDER_LINES),
  addressId: idSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
  expectedTotal: amountSchema,
  voucherCode: codeSchema.nullish(),
  payerPhone: phoneSchema.nullish(),
});
