/** Converts a flash `sale` to the preview that its product's page shows while loading. */
export function toSalePreview(sale, { isUpcoming = false } = {}) {
  const { productId, title, image, categoryId } = sale;
  const price = isUpcoming ? sale.regularPrice : sale.salePrice;
  return { id: productId, title, image, categoryId, price };
}
