import { z } from 'zod';
import { idSchema, referenceSchema } from '../../core/schemas.js';
import { settleRefund } from './settleRefund.js';

const settleRefundSchema = z.strictObject({
  refundId: idSchema,
  receipt: referenceSchema,
  confirmAdvance: z.boolean().default(false),
});

export const callables = {
  settleRefund: { roles: ['admin'], schema: settleRefundSchema, run: settleRefund },
};
