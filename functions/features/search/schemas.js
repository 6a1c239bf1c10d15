import {
  MAX_SEARCH_TEXT_LENGTH,
  SEARCH_MODES,
  SEARCH_PAGE_SIZE,
  SEARCH_SORTS,
} from '@fyeka/domain/search';
import { z } from 'zod';
import { amountSchema, createTextSchema, idSchema } from '../../core/schemas.js';
import { CURSOR_PATTERN, parseCursor } from './paging.js';

export const searchSchema = z.strictObject({
  text: createTextSchema(MAX_SEARCH_TEXT_LENGTH).nullish(),
  categoryId: idSchema.nullish(),
  storeId: idSchema.nullish(),
  minPrice: amountSchema.nullish(),
  maxPrice: amountSchema.nullish(),
  minRating: z.number().min(0).max(5).nullish(),
  mode: z.enum(SEARCH_MODES).nullish(),
  sort: z.enum(SEARCH_SORTS).default('relevance'),
  cursor: z.string().regex(CURSOR_PATTERN).transform(parseCursor).nullish(),
  similarToId: idSchema.optional(),
  pageSize: z.int().min(1).max(SEARCH_PAGE_SIZE).default(SEARCH_PAGE_SIZE),
});
