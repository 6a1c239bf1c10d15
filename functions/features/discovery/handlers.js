import { emptySchema } from '../../core/schemas.js';
import { getHome } from './getHome.js';
import { listSavedProducts } from './listSavedProducts.js';
import { recommendProducts } from './recommendProducts.js';
import { listSavedProductsSchema, recommendSchema } from './schemas.js';

export const callables = {
  getHome: { roles: 'anyone', schema: emptySchema, run: getHome },
  recommend: { roles: 'anyone', schema: recommendSchema, run: recommendProducts },
  listSavedProducts: {
    roles: ['shopper'],
    schema: listSavedProductsSchema,
    run: listSavedProducts,
  },
};
