import { getProductPage, PRODUCT_PAGE_KEY } from '../lib/productPage';
import { useServerQuery } from './useServerQuery';

/** Private, because the page includes the flash units that this account has bought. */
export function useProductPage(productId) {
  return useServerQuery([...PRODUCT_PAGE_KEY, productId], () => getProductPage(productId), {
    persist: 'private',
  });
}
