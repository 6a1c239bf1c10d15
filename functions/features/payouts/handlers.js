import { failPayout, settlePayout } from './closePayout.js';
import { markRemainingCommissionsPaid } from './markCommissionsPaid.js';
import { requestPayout } from './requestPayout.js';
import { failPayoutSchema, requestPayoutSchema, settlePayoutSchema } from './schemas.js';

export const callables = {
  requestPayout: { roles: ['earner', 'seller'], schema: requestPayoutSchema, run: requestPayout },
  settlePayout: { roles: ['admin'], schema: settlePayoutSchema, run: settlePayout },
  failPayout: { roles: ['admin'], schema: failPayoutSchema, run: failPayout },
};

export const jobs = {
  markRemainingCommissionsPaid: { schedule: 'every 10 minutes', run: markRemainingCommissionsPaid },
};
