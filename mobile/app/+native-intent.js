import { getAppRoute, parseSharePath } from '@fyeka/domain/shareLinks';
import * as Linking from 'expo-linking';

/** Maps a share link that the system opened in the app to its route. `path` is the whole URL. */
export function redirectSystemPath({ path }) {
  const link = Linking.parse(path);
  const target = parseSharePath(link.path ?? '', link.queryParams?.ref);
  return target ? getAppRoute(target) : path;
}
