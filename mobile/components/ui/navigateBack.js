import { router } from 'expo-router';

/** Goes to `fallbackHref` when there is no history, as after a cold start from a deep link. */
export function navigateBack(fallbackHref) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
