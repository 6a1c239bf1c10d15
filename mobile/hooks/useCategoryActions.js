import { deleteCategory, moveCategoryUp, saveCategory } from '../lib/categories';
import { useAction } from './useAction';
import { CATEGORIES_KEY } from './useCategories';

// Home's query, under 'products', includes the categories.
const invalidates = [CATEGORIES_KEY, ['products']];

export const useSaveCategory = () => useAction(saveCategory, { invalidates });
export const useMoveCategoryUp = () => useAction(moveCategoryUp, { invalidates });
export const useDeleteCategory = (onSuccess) =>
  useAction(deleteCategory, { invalidates, onSuccess });
