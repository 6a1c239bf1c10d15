import { cancelOrder } from './cancelOrder.js';
import { cancelOrderSchema } from './schemas.js';

export const callables = {
  cancelOrder: { roles: ['shopper'], schema: cancelOrderSchema, run: cancelOrder },
};
