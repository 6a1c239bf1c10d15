import { getDocument } from '../../core/documents.js';
import { getFilePath } from './mediaPaths.js';

// Cloud Functions strips '/media' from the path; a Hosting rewrite or a CDN may keep it.
const REQUEST_PATH = /^(?:\/media)?\/([a-z0-9]{20})(?:\/(thumbnail))?$/;
const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const PRIVATE_CACHE_CONTROL = 'private, max-age=86400';

async function findFile(db, requestPath) {
  const [, mediaId, size = 'full'] = REQUEST_PATH.exec(requestPath) ?? [];
  if (!mediaId) return null;
  const file = await getDocument(db, getFilePath(mediaId, size));
  if (file || size === 'thumbnail') return file;
  // A removed cover keeps only its thumbnail.
  return getDocument(db, getFilePath(mediaId, 'thumbnail'));
}

/** Serves `/media/<id>` and `/media/<id>/thumbnail`. The random id is the only credential. */
export async function serveMedia({ db }, request, response) {
  response.set({ 'X-Content-Type-Options': 'nosniff', 'Cache-Control': 'no-store' });
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const file = await findFile(db, request.path);
  if (!file) {
    response.sendStatus(404);
    return;
  }
  response.set({
    'Cache-Control': file.isPrivate ? PRIVATE_CACHE_CONTROL : PUBLIC_CACHE_CONTROL,
    'Content-Type': file.contentType,
  });
  response.send(file.bytes);
}
