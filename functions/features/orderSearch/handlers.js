import { findOrders } from './findOrders.js';
import { findOrdersSchema } from './schemas.js';

export const callables = {
  findOrders: { roles: ['admin'], schema: findOrdersSchema, run: findOrders },
};
