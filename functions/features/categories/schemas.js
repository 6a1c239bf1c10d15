import { MAX_CATEGORY_NAME_LENGTH } from '@fyeka/domain/categories';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../../core/schemas.js';

export const saveCategorySchema = z.strictObject({
  categoryId: idSchema.nullish(),
  parentId: idSchema.nullish(),
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH),
  nameSw: createTextSchema(MAX_CATEGORY_NAME_LENGTH),
});

export const moveCategorySchema = z.strictObject({
  categoryId: idSchema,
  direction: z.enum(['up', 'down']),
});

export const deleteCategorySchema = z.strictObject({ categoryId: idSchema });
