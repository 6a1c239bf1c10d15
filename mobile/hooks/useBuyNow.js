import { router } from 'expo-router';

import { setBuyNowLines } from '../store/checkoutStore';
import { useRequireAccount } from './useRequireAccount';

/** Returns `buyNow(...lines)`, which opens checkout for those lines and leaves the cart unchanged. */
export function useBuyNow() {
  return useRequireAccount((...lines) => {
    setBuyNowLines(lines);
    router.navigate('/checkout?source=buyNow');
  });
}
