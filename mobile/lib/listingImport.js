import { findFileSizeProblem, IMPORT_TIMEOUT_SECONDS } from '@fyeka/domain/listingImport';
import { SECOND_MS } from '@fyeka/domain/time';
import { getDocumentAsync } from 'expo-document-picker';

import { encodeBase64 } from './encodeBase64';
import { ServerError } from './errors';
import { readPickedFile } from './readPickedFile';
import { callServer } from './server';

export const PASTED_FILE_NAME = 'pasted-rows.tsv';

// Checked before the upload, because data is costly.
function checkFileSize(byteCount) {
  const problem = findFileSizeProblem(byteCount);
  if (problem) throw new ServerError(problem);
}

function throwFileNotOpened(error) {
  throw new ServerError({ reason: 'importFileNotOpened' }, error);
}

/** Resolves to the chosen `{ fileName, base64 }`, or to null if the seller cancels. */
export async function pickSpreadsheet() {
  // No type filter: Android reports a CSV received through a chat app under many MIME types.
  const { canceled, assets } = await getDocumentAsync({ base64: false }).catch(throwFileNotOpened);
  if (canceled) return null;
  const [asset] = assets;
  checkFileSize(asset.size ?? 0);
  return { fileName: asset.name, base64: await readPickedFile(asset).catch(throwFileNotOpened) };
}

export function createPastedFile(text) {
  const bytes = new TextEncoder().encode(text);
  checkFileSize(bytes.length);
  return { fileName: PASTED_FILE_NAME, base64: encodeBase64(bytes) };
}

export function importListings(input) {
  return callServer('importListings', input, { timeoutMs: IMPORT_TIMEOUT_SECONDS * SECOND_MS });
}
