import { recordRepayment } from './recordRepayment.js';
import { releaseSellerFunds } from './releaseSellerFunds.js';
import { recordRepaymentSchema } from './schemas.js';

export const callables = {
  recordRepayment: { roles: ['admin'], schema: recordRepaymentSchema, run: recordRepayment },
};

export const jobs = {
  releaseSellerFunds: { schedule: 'every 60 minutes', run: releaseSellerFunds },
};
