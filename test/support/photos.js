import sharp from 'sharp';

/** Returns the bytes of a plain image. */
export function createImage({ format = 'jpeg', size = 16, color = 'teal' } = {}) {
  const create = { width: size, height: size, channels: 3, background: color };
  return sharp({ create }).toFormat(format).toBuffer();
}

/** Uploads a 32-pixel photo with a 16-pixel thumbnail as `account`, and returns its URL. */
export async function uploadPhoto(shop, account, fields) {
  const { url } = await shop.call(account, 'uploadMedia', {
    purpose: 'listing',
    full: (await createImage({ size: 32 })).toString('base64'),
    thumbnail: (await createImage({ size: 16 })).toString('base64'),
    ...fields,
  });
  return url;
}
