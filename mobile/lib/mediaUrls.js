import { getRuntime } from './runtime';

/**
 * Returns the URL to load a stored photo from. The built-in store's URLs are stored without a
 * host, so that adding a CDN changes no document.
 * @param {'thumbnail' | 'full'} size
 */
export function resolveMediaUrl(url, size = 'thumbnail') {
  if (!url?.startsWith('/media/')) return url ?? undefined;
  const { mediaUrl, functionsUrl } = getRuntime();
  return `${mediaUrl || functionsUrl}${url}${size === 'thumbnail' ? '/thumbnail' : ''}`;
}
