// Regenerates the images in mobile/assets. Usage: node scripts/build-assets.js
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { COLORS, GRADIENTS } from '../mobile/constants/theme.js';

const require = createRequire(import.meta.url);
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');
const ILLUSTRATION_SIZE = 160;

const EMOJI_CODE_POINTS = {
  electronics: '1f4f1',
  fashion: '1f457',
  'health-beauty': '1f484',
  'kitchen-dining': '1f372',
  baby: '1f37c',
  generic: '1f6cd-fe0f',
  address: '1f4cd',
  bank: '1f3e6',
  camera: '1f4f7',
  cart: '1f6d2',
  celebration: '1f389',
  chat: '1f4ac',
  delivery: '1f69a',
  document: '1f4cb',
  error: '26a0-fe0f',
  flash: '26a1',
  inbox: '1f514',
  lock: '1f512',
  money: '1f4b0',
  orders: '1f4e6',
  saved: '1f49c',
  scissors: '2702-fe0f',
  search: '1f50d',
  star: '2b50',
  store: '1f3ea',
  success: '2705',
  voucher: '1f39f-fe0f',
  waiting: '23f3',
};

// The two halves of the price tag, in a 100 x 100 view box. TAG_HEAD includes the hole.
const TAG_HEAD =
  'M27 17H62L43 75H27Q23 75 20.5 72L3 50Q0 46 3 42L20.5 20Q23 17 27 17Z M25 40a6 6 0 1 0 0 12a6 6 0 1 0 0-12Z';
const TAG_TAIL = 'M68 25H90Q98 25 98 33V75Q98 83 90 83H49Z';

// `scale` is the mark's share of the image width. `cornerRadius` adds the gradient background.
const MARKS = {
  'icon.png': { size: 1024, scale: 0.62, cornerRadius: 0 },
  'adaptive-icon.png': { size: 1024, scale: 0.46 },
  'splash-icon.png': { size: 512, scale: 0.8 },
  'favicon.png': { size: 48, scale: 0.74, cornerRadius: 22 },
  'notification-icon.png': { size: 96, scale: 0.9, tailColor: COLORS.inverse },
  'mark.webp': { size: 168, headColor: COLORS.brand },
  'mark-inverse.webp': { size: 168 },
};

function createMarkSvg({
  size,
  scale = 1,
  cornerRadius,
  headColor = COLORS.inverse,
  tailColor = COLORS.mark,
}) {
  const [startColor, endColor] = GRADIENTS.brand;
  const offset = 50 * (1 - scale);
  const background = `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#hero)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="hero" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    ${cornerRadius === undefined ? '' : background}
    <g transform="translate(${offset} ${offset}) scale(${scale})">
      <path d="${TAG_HEAD}" fill="${headColor}" fill-rule="evenodd"/>
      <path d="${TAG_TAIL}" fill="${tailColor}"/>
    </g>
  </svg>`;
}

await mkdir(path.join(OUTPUT_DIRECTORY, 'illustrations'), { recursive: true });

for (const [fileName, options] of Object.entries(MARKS)) {
  await sharp(Buffer.from(createMarkSvg(options))).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

for (const [name, codePoints] of Object.entries(EMOJI_CODE_POINTS)) {
  await sharp(require.resolve(`@lobehub/fluent-emoji-3d/assets/${codePoints}.webp`))
    .resize(ILLUSTRATION_SIZE)
    .webp({ quality: 80, alphaQuality: 80, effort: 6 })
    .toFile(path.join(OUTPUT_DIRECTORY, 'illustrations', `${name}.webp`));
}
