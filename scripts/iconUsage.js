import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const IONICONS_GLYPH_MAP = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'lib'];
const STRING_PATTERN = /['"]([a-z][a-z\d-]*)['"]/g;
const ICON_PROP_PATTERN = /(?:\b(?:icon|trailingIcon)(?:=|: )|<Icon\s+name=)['"]([^'"]+)['"]/g;

export const APP_DIRECTORY = path.join(import.meta.dirname, '../mobile');

function readSources() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true })
      .filter((filePath) => /\.jsx?$/.test(filePath))
      .map((filePath) => readFileSync(path.join(APP_DIRECTORY, directory, filePath), 'utf8')),
  );
}

function listMatches(source, pattern) {
  return Array.from(source.matchAll(pattern), ([, match]) => match);
}

/** Any string can reach an Icon through a look-up table. The tab bar also draws the outline form. */
function listCandidateNames(source) {
  const names = listMatches(source, STRING_PATTERN);
  if (!source.includes('<AppTabs')) return names;
  return [...names, ...names.map((name) => `${name}-outline`)];
}

/** Returns the code point of each Ionicons name that appears as a string in the app's source. */
export function buildGlyphMap() {
  const names = new Set(readSources().flatMap(listCandidateNames));
  return Object.fromEntries(Object.entries(IONICONS_GLYPH_MAP).filter(([name]) => names.has(name)));
}

/** Returns the strings that the source passes directly as an icon, whether or not they are valid. */
export function listIconProps() {
  return readSources().flatMap((source) => listMatches(source, ICON_PROP_PATTERN));
}
