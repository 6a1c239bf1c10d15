import { useNavigation } from 'expo-router';

import { setProductPreview } from '../lib/productPreview';

/**
 * Returns `openProduct(preview)`, for screens in the shopper's stack. It pushes the route by name,
 * because `router.push` first matches its URL against every route of the app.
 */
export function useOpenProduct() {
  const navigation = useNavigation();
  return function openProduct(preview) {
    setProductPreview(preview);
    navigation.push('product/[id]', { id: preview.id });
  };
}
