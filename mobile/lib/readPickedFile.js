import { File } from 'expo-file-system';

/** Resolves to the base64 content of a document picker `asset`. */
export function readPickedFile(asset) {
  return new File(asset.uri).base64();
}
