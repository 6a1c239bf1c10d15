import { z } from 'zod';
import { idSchema, referenceSchema } from '../../core/schemas.js';
import { recordRepayment } from './recordRepayment.js';
import { releaseSellerFunds } from './releaseSellerFunds.js';

const recordRepaymentSchema = z.strictObject({
  storeId: idSchema,
  amount: z.int(),
  receipt: referenceSchema,
  confirmExcess: z.boolean().default(false),
});

export const callables = {
  recordRepayment: { roles: ['admin'], schema: recordRepaymentSchema, run: recordRepayment },
};

export const jobs = {
  releaseSellerFunds: { schedule: 'every 60 minutes', run: releaseSellerFunds },
};
