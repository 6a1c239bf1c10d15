import { getProductPage } from './getProductPage.js';
import { getProductPageSchema } from './schemas.js';

export const callables = {
  getProductPage: { roles: 'anyone', schema: getProductPageSchema, run: getProductPage },
};
