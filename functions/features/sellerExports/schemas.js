import { z } from 'zod';
import { idSchema, timestampSchema } from '../../core/schemas.js';

const MAX_DAY_COUNT = 366;

const cursorSchema = z.strictObject({
  part: z.int().min(2),
  after: z.tuple([timestampSchema, idSchema]),
});

export const exportListingsSchema = z.strictObject({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  cursor: cursorSchema.nullish(),
});

export const exportOrdersSchema = exportListingsSchema.extend({
  dayCount: z.int().min(1).max(MAX_DAY_COUNT).nullish(),
});
