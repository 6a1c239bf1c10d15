import { applyForStore } from './applyForStore.js';
import { reviewStore } from './reviewStore.js';
import { saveStore } from './saveStore.js';
import { applyForStoreSchema, reviewStoreSchema, saveStoreSchema } from './schemas.js';

export const callables = {
  applyForStore: { roles: ['shopper'], schema: applyForStoreSchema, run: applyForStore },
  saveStore: { roles: ['seller'], schema: saveStoreSchema, run: saveStore },
  reviewStore: { roles: ['admin'], schema: reviewStoreSchema, run: reviewStore },
};
