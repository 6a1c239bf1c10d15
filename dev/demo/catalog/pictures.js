// Draws demo photos from Microsoft's Fluent Emoji (MIT; see mobile/assets/illustrations/LICENSE).
import { createRequire } from 'node:module';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

const BACKGROUNDS = {
  blue: '#E6F1FB',
  violet: '#EEEDFE',
  pink: '#FCE8EF',
  amber: '#FDF1DC',
  green: '#E1F5EE',
};
const SQUARE = { width: 720, height: 720 };
const BANNER = { width: 1080, height: 480 };
const THUMBNAIL_WIDTH = 360;

// A product's photos in order: alone, tilted, and a group of three. `x` and `y` are centres.
const PHOTO_LAYOUTS = [
  [{ size: 440, x: 360, y: 360 }],
  [{ size: 470, x: 360, y: 360, angle: -18 }],
  [
    { size: 260, x: 170, y: 330 },
    { size: 260, x: 550, y: 330 },
    { size: 340, x: 360, y: 400 },
  ],
];

async function renderLayer({ emoji, size, x, y, angle = 0 }) {
  const { data, info } = await sharp(
    require.resolve(`@lobehub/fluent-emoji-3d/assets/${emoji}.webp`),
  )
    .resize(size)
    .rotate(angle, { background: 'transparent' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    input: data,
    raw: { width, height, channels },
    left: Math.round(x - width / 2),
    top: Math.round(y - height / 2),
  };
}

/** Returns the `full` and `thumbnail` fields of `uploadMedia`. */
async function renderPhoto(dimensions, color, layers) {
  const background = { ...dimensions, channels: 3, background: BACKGROUNDS[color] };
  const pixels = await sharp({ create: background })
    .composite(await Promise.all(layers.map(renderLayer)))
    .removeAlpha()
    .raw()
    .toBuffer();

  async function encodeAtWidth(width) {
    const image = sharp(pixels, { raw: { ...dimensions, channels: 3 } }).resize(width);
    return (await image.webp({ quality: 80, effort: 2 }).toBuffer()).toString('base64');
  }
  return {
    full: await encodeAtWidth(dimensions.width),
    thumbnail: await encodeAtWidth(THUMBNAIL_WIDTH),
  };
}

/** `emoji` is a code point sequence such as '1f4f1'. Each further photo takes the next colour. */
export function renderProductPhotos({ emoji, color, photoCount = 1 }) {
  const colors = Object.keys(BACKGROUNDS);
  const photos = PHOTO_LAYOUTS.slice(0, photoCount).map((layout, index) => {
    const photoColor = colors[(colors.indexOf(color) + index) % colors.length];
    return renderPhoto(
      SQUARE,
      photoColor,
      layout.map((layer) => ({ ...layer, emoji })),
    );
  });
  return Promise.all(photos);
}

export function renderLogo({ logoEmoji, color }) {
  return renderPhoto(SQUARE, color, [{ emoji: logoEmoji, size: 460, x: 360, y: 360 }]);
}

export function renderBanner({ bannerEmojis: [left, middle, right], color }) {
  return renderPhoto(BANNER, color, [
    { emoji: left, size: 190, x: 300, y: 240, angle: -12 },
    { emoji: right, size: 190, x: 780, y: 240, angle: 12 },
    { emoji: middle, size: 270, x: 540, y: 215 },
  ]);
}
