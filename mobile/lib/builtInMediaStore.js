import { MINUTE_MS } from '@fyeka/domain/time';

import { callServer } from './server';
import { shrinkPhoto } from './shrinkPhoto';

// The largest upload takes about two minutes on a 2G connection.
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** @type {import('./runtime').MediaStore} */
export const builtInMediaStore = {
  async upload(uri, { purpose, base64 }) {
    const thumbnail = await shrinkPhoto(uri, 'thumbnail');
    const input = { purpose, full: base64, thumbnail: thumbnail.base64 };
    const { url } = await callServer('uploadMedia', input, { timeoutMs: UPLOAD_TIMEOUT_MS });
    return url;
  },

  async remove(url) {
    await callServer('removeMedia', { url });
  },
};
