import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';
import { MAX_FEED_INTERESTS } from './recommendProducts.js';

const positionSchema = z.tuple([z.int(), idSchema]);

export const recommendSchema = z.strictObject({
  cursor: z
    .array(z.tuple([idSchema, positionSchema]))
    .max(MAX_FEED_INTERESTS)
    .transform((entries) => new Map(entries))
    .nullish(),
});

export const listSavedProductsSchema = z.strictObject({ cursor: positionSchema.nullish() });
