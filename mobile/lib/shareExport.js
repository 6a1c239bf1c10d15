import { ServerError } from './errors';
import { shareFile } from './shareFile';

/** Like `shareFile`, but rejects with a `ServerError` that has a message for the user. */
export async function shareExport(file) {
  try {
    await shareFile(file);
  } catch (error) {
    throw new ServerError({ reason: 'documentNotShared' }, error);
  }
}
