export const MEDIA_PURPOSES = ['listing', 'store', 'return'];
export const MAX_PHOTO_BYTES = { full: 200_000, thumbnail: 25_000 };
export const MAX_UPLOADS_PER_HOUR = 300;

const MAX_SELLER_PHOTOS = 10_000;
const MAX_SHOPPER_PHOTOS = 300;

/** Returns how many photos `profile` may keep in the built-in store. */
export function getPhotoQuota(profile) {
  return profile.roles.includes('seller') ? MAX_SELLER_PHOTOS : MAX_SHOPPER_PHOTOS;
}
