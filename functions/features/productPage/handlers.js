import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';
import { getProductPage } from './getProductPage.js';

export const callables = {
  getProductPage: {
    roles: 'anyone',
    schema: z.strictObject({ productId: idSchema }),
    run: getProductPage,
  },
};
