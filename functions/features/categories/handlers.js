import { emptySchema } from '../../core/schemas.js';
import { deleteCategory, moveCategoryUp, saveCategory } from './editCategories.js';
import { listCategories } from './listCategories.js';
import { categoryIdSchema, saveCategorySchema } from './schemas.js';

export const callables = {
  listCategories: {
    roles: 'anyone',
    schema: emptySchema,
    run: async ({ db }) => ({ categories: await listCategories(db) }),
  },
  saveCategory: { roles: ['admin'], schema: saveCategorySchema, run: saveCategory },
  moveCategoryUp: { roles: ['admin'], schema: categoryIdSchema, run: moveCategoryUp },
  deleteCategory: { roles: ['admin'], schema: categoryIdSchema, run: deleteCategory },
};
