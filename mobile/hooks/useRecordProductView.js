import { useEffect } from 'react';

import { addViewedProduct } from '../store/historyStore';

/** Adds `product`, once it has loaded, to Home's recently viewed products. */
export function useRecordProductView(product) {
  const { id, title, categoryId, images } = product ?? {};
  const image = images?.[0] ?? null;
  useEffect(() => {
    if (id) addViewedProduct({ id, title, image, categoryId });
  }, [id, title, image, categoryId]);
}
