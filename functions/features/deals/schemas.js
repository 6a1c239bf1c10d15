import { VOUCHER_KINDS } from '@fyeka/domain/voucherTerms';
import { z } from 'zod';
import { codeSchema, idSchema, timestampSchema } from '../../core/schemas.js';

// The ranges are in domain/flashSales.js and domain/voucherTerms.js, which the forms share.

const scheduleFields = {
  startAt: timestampSchema,
  endAt: timestampSchema,
  repeatDaily: z.boolean().default(false),
  repeatUntil: timestampSchema.nullable().default(null),
};

export const saveFlashSaleSchema = z.strictObject({
  productId: idSchema,
  salePrice: z.int(),
  qtyLimit: z.int(),
  limitPerBuyer: z.int().nullable().default(null),
  ...scheduleFields,
});

export const saveVoucherSchema = z.strictObject({
  code: codeSchema,
  kind: z.enum(VOUCHER_KINDS),
  value: z.int(),
  minSpend: z.int(),
  maxDiscount: z.int().nullable().default(null),
  usesPerUser: z.int(),
  totalUses: z.int(),
  listed: z.boolean().default(true),
  ...scheduleFields,
});

export const stopDealSchema = z.strictObject({ id: idSchema });

export const listDealsSchema = z.strictObject({
  list: z.enum(['flashSales', 'upcomingSales', 'vouchers']).default('flashSales'),
  cursor: idSchema.nullish(),
});

export const listOperatorDealsSchema = z.strictObject({
  type: z.enum(['flashSales', 'vouchers']),
  status: z.enum(['live', 'scheduled', 'daily', 'ended']),
  cursor: idSchema.nullish(),
});
