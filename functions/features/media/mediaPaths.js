const MEDIA_URL = /^\/media\/([a-z0-9]{20})(?:[/?#]|$)/;

export const getMediaUrl = (mediaId) => `/media/${mediaId}`;
export const getMediaPath = (mediaId) => `media/${mediaId}`;
export const getFilePath = (mediaId, size) => `media/${mediaId}/mediaFiles/${size}`;
export const getUsagePath = (ownerId) => `mediaUsage/${ownerId}`;

/** Returns the id in a URL of the built-in store, or null for any other `url`. */
export function parseMediaId(url) {
  return MEDIA_URL.exec(url)?.[1] ?? null;
}
