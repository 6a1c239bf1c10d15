import { z } from 'zod';
import { amountSchema, idSchema, phoneSchema, referenceSchema } from '../../core/schemas.js';

const MAX_PROVIDER_REF_LENGTH = 500;

export const gatewayStartSchema = z.object({
  providerRef: z.union([z.string().min(1).max(MAX_PROVIDER_REF_LENGTH), z.int()]).transform(String),
  redirectUrl: z.url({ protocol: /^https?$/ }).nullish(),
});

export const gatewayResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('paid'), amount: amountSchema.min(1), raw: z.unknown().optional() }),
  z.object({ status: z.enum(['pending', 'failed']), raw: z.unknown().optional() }),
]);

export const retryPaymentSchema = z.strictObject({
  orderId: idSchema,
  paymentMethod: z.enum(['mobile', 'card']).optional(),
  payerPhone: phoneSchema.optional(),
});

export const confirmBankTransferSchema = z.strictObject({
  orderId: idSchema,
  amount: amountSchema.min(1),
  bankReference: referenceSchema,
});
