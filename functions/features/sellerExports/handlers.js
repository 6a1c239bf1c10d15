import { emptySchema } from '../../core/schemas.js';
import { exportListings } from './exportListings.js';
import { exportOrders } from './exportOrders.js';
import { getImportTemplate } from './getImportTemplate.js';
import { exportListingsSchema, exportOrdersSchema } from './schemas.js';

// A call holds a whole file in memory.
const options = { memory: '1GiB', concurrency: 4 };

export const callables = {
  exportListings: { roles: ['seller'], schema: exportListingsSchema, run: exportListings, options },
  exportOrders: { roles: ['seller'], schema: exportOrdersSchema, run: exportOrders, options },
  getImportTemplate: { roles: ['seller'], schema: emptySchema, run: getImportTemplate },
};
