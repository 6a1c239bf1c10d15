import { getAppRoute, parseSharePath } from '@fyeka/domain/shareLinks';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

function resolveRoute(url) {
  const link = Linking.parse(url);
  const target = parseSharePath(link.path ?? '', link.queryParams?.ref);
  return target ? getAppRoute(target) : url;
}

/** Maps a share link that the system opened in the app to its route. `path` is the whole URL. */
export function redirectSystemPath({ path, initial }) {
  if (!initial || Platform.OS !== 'android') return resolveRoute(path);
  // The router reads Android's launch URL with a 150 ms timeout, which a slow phone exceeds.
  return Linking.getInitialURL().then((launchUrl) => resolveRoute(launchUrl ?? path));
}
