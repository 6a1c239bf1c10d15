import { appealReturn, withdrawReturn } from './buyerActions.js';
import { closeRejectedReturns } from './closeRejectedReturns.js';
import { decideDispute } from './decideDispute.js';
import { requestReturn } from './requestReturn.js';
import {
  appealReturnSchema,
  decideDisputeSchema,
  decideReturnSchema,
  receiveReturnSchema,
  requestReturnSchema,
  returnSchema,
} from './schemas.js';
import { decideReturn, receiveReturn } from './sellerActions.js';

export const callables = {
  requestReturn: { roles: ['shopper'], schema: requestReturnSchema, run: requestReturn },
  withdrawReturn: { roles: ['shopper'], schema: returnSchema, run: withdrawReturn },
  appealReturn: { roles: ['shopper'], schema: appealReturnSchema, run: appealReturn },
  decideReturn: { roles: ['seller'], schema: decideReturnSchema, run: decideReturn },
  receiveReturn: { roles: ['seller'], schema: receiveReturnSchema, run: receiveReturn },
  decideDispute: { roles: ['admin'], schema: decideDisputeSchema, run: decideDispute },
};

export const jobs = {
  closeRejectedReturns: { schedule: 'every 60 minutes', run: closeRejectedReturns },
};
