import { renewSearchSnapshot } from './renewSearchSnapshot.js';
import { searchSchema } from './schemas.js';
import { searchProducts } from './searchProducts.js';

// Both hold the whole catalogue in memory.
const options = { memory: '1GiB' };

export const callables = {
  search: { roles: 'anyone', schema: searchSchema, run: searchProducts, options },
};

export const jobs = {
  renewSearchSnapshot: { schedule: 'every 30 minutes', run: renewSearchSnapshot, options },
};
