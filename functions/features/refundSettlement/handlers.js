import { settleRefundSchema } from './schemas.js';
import { settleRefund } from './settleRefund.js';

export const callables = {
  settleRefund: { roles: ['admin'], schema: settleRefundSchema, run: settleRefund },
};
