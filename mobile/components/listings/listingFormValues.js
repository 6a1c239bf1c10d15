const NEW_LISTING = {
  title: '',
  description: '',
  categoryId: null,
  images: [],
  unit: 'piece',
  sku: null,
  retailPrice: null,
  wholesaleTiers: [],
  wholesaleOnly: false,
  variants: [],
};

/** A variant's id is `variantId` in the form, because `useFieldArray` reserves `id`. */
export function toFormValues(product = NEW_LISTING) {
  return {
    title: product.title,
    description: product.description,
    categoryId: product.categoryId,
    images: product.images,
    unit: product.unit,
    sku: product.sku ?? '',
    retailPrice: product.retailPrice,
    wholesaleTiers: product.wholesaleTiers,
    wholesaleOnly: product.wholesaleOnly,
    stock: null,
    variants: product.variants.map(({ id, name }) => ({ variantId: id, name, stock: null })),
  };
}

function toVariantInput({ variantId, name, stock }) {
  return variantId ? { id: variantId, name } : { name, stock };
}

/** Maps form values to the input of `saveListing`. Only what is new carries a stock figure. */
export function toListingInput({ stock, sku, variants, ...fields }, { productId, requestId }) {
  const listing = { ...fields, sku: sku.trim() || null, variants: variants.map(toVariantInput) };
  if (productId) return { ...listing, productId };
  return { ...listing, requestId, stock: variants.length > 0 ? 0 : stock };
}
