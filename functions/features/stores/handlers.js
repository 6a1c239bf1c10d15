import { applyForStore } from './applyForStore.js';
import { reviewStore } from './reviewStore.js';
import { applyForStoreSchema, reviewStoreSchema } from './schemas.js';

export const callables = {
  applyForStore: { roles: ['shopper'], schema: applyForStoreSchema, run: applyForStore },
  reviewStore: { roles: ['admin'], schema: reviewStoreSchema, run: reviewStore },
};
