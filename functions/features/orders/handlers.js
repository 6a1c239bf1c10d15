import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';
import { cancelOrder } from './cancelOrder.js';

export const callables = {
  cancelOrder: {
    roles: ['shopper'],
    schema: z.strictObject({ orderId: idSchema }),
    run: cancelOrder,
  },
};
