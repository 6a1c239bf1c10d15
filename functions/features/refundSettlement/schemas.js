import { z } from 'zod';
import { idSchema, referenceSchema } from '../../core/schemas.js';

export const settleRefundSchema = z.strictObject({
  refundId: idSchema,
  receipt: referenceSchema,
  confirmAdvance: z.boolean().default(false),
});
