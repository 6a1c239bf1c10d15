// Regenerates mobile/assets/icons: the Ionicons that the source names, as a font and a glyph map.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { APP_DIRECTORY, buildGlyphMap } from './iconUsage.js';

const require = createRequire(import.meta.url);
const FONT_PATH = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/icons');

const glyphMap = buildGlyphMap();
const characters = String.fromCodePoint(...Object.values(glyphMap));
const font = await subsetFont(await readFile(FONT_PATH), characters, { targetFormat: 'truetype' });

await writeFile(path.join(OUTPUT_DIRECTORY, 'ionicons-subset.ttf'), font);
await writeFile(
  path.join(OUTPUT_DIRECTORY, 'glyphMap.json'),
  `${JSON.stringify(glyphMap, null, 2)}\n`,
);
console.log(`${Object.keys(glyphMap).length} icons, ${font.length} bytes.`);
