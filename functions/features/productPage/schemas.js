import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';

export const getProductPageSchema = z.strictObject({ productId: idSchema });
