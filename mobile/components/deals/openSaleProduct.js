import { router } from 'expo-router';

import { setProductPreview } from '../../lib/productPreview';

/** Opens the product of `sale`, which shows the card's data until its own has loaded. */
export function openSaleProduct(sale, { isUpcoming = false } = {}) {
  const { productId, title, image, categoryId } = sale;
  const price = isUpcoming ? sale.regularPrice : sale.salePrice;
  setProductPreview({ id: productId, title, image, categoryId, price });
  router.push(`/product/${productId}`);
}
