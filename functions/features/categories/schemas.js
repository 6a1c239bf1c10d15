import { MAX_CATEGORY_NAME_LENGTH } from '@fyeka/domain/categories';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../../core/schemas.js';

export const saveCategorySchema = z.strictObject({
  categoryId: idSchema.nullish(),
  parentId: idSchema.nullish(),
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH),
  nameSw: createTextSchema(MAX_CATEGORY_NAME_LENGTH),
});

export const categoryIdSchema = z.strictObject({ categoryId: idSchema });
