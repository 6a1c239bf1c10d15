let latestPreview = null;

/** Keeps the card that is being opened, so that its product page can show it while loading. */
export function setProductPreview(card) {
  latestPreview = card;
}

/** @returns {Partial<import('@fyeka/domain/productCard').ProductCard> | null} */
export function getProductPreview(productId) {
  return latestPreview?.id === productId ? latestPreview : null;
}
