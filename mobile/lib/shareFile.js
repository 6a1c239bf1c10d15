import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getShareDirectory } from './cachedFiles';

/** Writes `text` or `base64` to the cache directory as `fileName`, and opens the share sheet. */
export async function shareFile({ fileName, mimeType, text, base64 }) {
  const file = new File(getShareDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  if (base64 === undefined) file.write(text);
  else file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
