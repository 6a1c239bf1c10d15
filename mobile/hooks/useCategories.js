import { MINUTE_MS } from '@fyeka/domain/time';

import { fetchCategories } from '../lib/categories';
import { useServerQuery } from './useServerQuery';

export const CATEGORIES_KEY = ['categories'];

/** A query for the flat array of categories and subcategories, in display order. */
export function useCategories(options) {
  return useServerQuery(CATEGORIES_KEY, fetchCategories, {
    persist: 'public',
    staleTime: 10 * MINUTE_MS,
    ...options,
  });
}
