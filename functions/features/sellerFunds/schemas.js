import { z } from 'zod';
import { idSchema, referenceSchema } from '../../core/schemas.js';

export const recordRepaymentSchema = z.strictObject({
  storeId: idSchema,
  amount: z.int(),
  receipt: referenceSchema,
  confirmExcess: z.boolean().default(false),
});
