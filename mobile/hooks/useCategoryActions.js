import { deleteCategory, moveCategory, saveCategory } from '../lib/categories';
import { useAction } from './useAction';
import { CATEGORIES_KEY } from './useCategories';

const invalidates = [CATEGORIES_KEY];

export const useSaveCategory = () => useAction(saveCategory, { invalidates });
export const useMoveCategory = () => useAction(moveCategory, { invalidates });
export const useDeleteCategory = (onSuccess) =>
  useAction(deleteCategory, { invalidates, onSuccess });
