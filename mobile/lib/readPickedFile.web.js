import { encodeBase64 } from './encodeBase64';

/** Resolves to the base64 content of a document picker `asset`. */
export async function readPickedFile(asset) {
  return encodeBase64(new Uint8Array(await asset.file.arrayBuffer()));
}
