import { emptySchema } from '../../core/schemas.js';
import { deleteCategory, moveCategory, saveCategory } from './editCategories.js';
import { listCategories } from './listCategories.js';
import { deleteCategorySchema, moveCategorySchema, saveCategorySchema } from './schemas.js';

export const callables = {
  listCategories: {
    roles: 'anyone',
    schema: emptySchema,
    run: async ({ db }) => ({ categories: await listCategories(db) }),
  },
  saveCategory: { roles: ['admin'], schema: saveCategorySchema, run: saveCategory },
  moveCategory: { roles: ['admin'], schema: moveCategorySchema, run: moveCategory },
  deleteCategory: { roles: ['admin'], schema: deleteCategorySchema, run: deleteCategory },
};
