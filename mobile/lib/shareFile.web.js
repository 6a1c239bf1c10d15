const decodeBase64 = (base64) =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** Downloads the file, because expo-sharing cannot share a local file in a browser. */
export async function shareFile({ fileName, mimeType, text, base64 }) {
  const content = base64 === undefined ? text : decodeBase64(base64);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download leaves no copy with the app. */
export function deleteSharedFiles() {}
