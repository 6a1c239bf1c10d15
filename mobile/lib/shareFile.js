import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Its files stay until sign-out: the receiving app may read one after the share sheet has closed.
const getShareDirectory = () => new Directory(Paths.cache, 'shared');

/** Writes `text` or `base64` to the cache directory as `fileName`, and opens the share sheet. */
export async function shareFile({ fileName, mimeType, text, base64 }) {
  const file = new File(getShareDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  if (base64 === undefined) file.write(text);
  else file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
