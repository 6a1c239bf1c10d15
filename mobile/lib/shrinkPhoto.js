import { MAX_PHOTO_BYTES } from '@fyeka/domain/media';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { ServerError } from './errors';

// WebP is smaller, but Safari cannot encode it.
const FORMAT = Platform.select({ web: SaveFormat.JPEG, default: SaveFormat.WEBP });
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

// Tried in order until the result fits. `maxSide` is in pixels.
const ENCODINGS = {
  full: [
    { maxSide: 1080, compress: 0.72 },
    { maxSide: 900, compress: 0.55 },
    { maxSide: 600, compress: 0.45 },
  ],
  thumbnail: [
    { maxSide: 400, compress: 0.65 },
    { maxSide: 320, compress: 0.5 },
    { maxSide: 200, compress: 0.4 },
  ],
};

function throwUnreadableError(cause) {
  throw new ServerError({ reason: 'photoUnreadable' }, cause);
}

function renderImage(context) {
  return context
    .renderAsync()
    .catch(throwUnreadableError)
    .finally(() => context.release());
}

/** On Android the manipulator decodes at full size, which for 50 megapixels is 200 MB. */
function decodeImage(uri, { maxSide }) {
  if (Platform.OS !== 'android') return renderImage(ImageManipulator.manipulate(uri));
  return Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide }).catch(
    throwUnreadableError,
  );
}

async function encodeImage(original, { maxSide, compress }) {
  const scale = Math.min(1, maxSide / Math.max(original.width, original.height));
  const dimensions = {
    width: Math.ceil(original.width * scale),
    height: Math.ceil(original.height * scale),
  };
  const context = ImageManipulator.manipulate(original).resize(dimensions);
  // JPEG has no alpha channel, so transparent pixels would turn black.
  if (Platform.OS === 'web') context.extent({ ...dimensions, backgroundColor: 'white' });
  const image = await renderImage(context);
  try {
    return await image.saveAsync({ format: FORMAT, compress, base64: true });
  } finally {
    image.release();
  }
}

/**
 * Re-encodes the photo at `uri` within the byte limit of `size`, which also drops its EXIF location.
 * @param {'full' | 'thumbnail'} size
 * @returns {Promise<{ uri: string, base64: string }>}
 */
export async function shrinkPhoto(uri, size) {
  const maxBytes = MAX_PHOTO_BYTES[size];
  const original = await decodeImage(uri, ENCODINGS[size][0]);
  try {
    for (const encoding of ENCODINGS[size]) {
      const photo = await encodeImage(original, encoding);
      if (photo.base64.length * BYTES_PER_BASE64_CHARACTER <= maxBytes) return photo;
    }
  } finally {
    original.release();
  }
  throw new ServerError({ reason: 'photoTooLarge', maxKilobytes: maxBytes / 1000 });
}
