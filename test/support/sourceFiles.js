import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';

const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;

export const SERVER_DIRECTORIES = ['functions/core', 'functions/domain', 'functions/features'];

/** `filePath` is absolute, or relative to the root directory. */
export function readProjectFile(filePath) {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the absolute path of each file under `directory` whose name matches `pattern`. */
export function listProjectFiles(directory, pattern) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => pattern.test(fileName))
    .map((fileName) => path.join(ROOT_DIRECTORY, directory, fileName));
}

/** Returns the concatenated JavaScript under `directories`, without comment lines. */
export function readSource(directories) {
  const filePaths = directories.flatMap((directory) => listProjectFiles(directory, /\.jsx?$/));
  return filePaths.map(readProjectFile).join('\n').replace(COMMENT_LINE, '');
}

/** Returns the parsed content of each locale file of `language`. */
export function readLocaleFiles(language) {
  const filePaths = listProjectFiles(`mobile/locales/${language}`, /\.json$/);
  return filePaths.map((filePath) => JSON.parse(readProjectFile(filePath)));
}

/** Returns the distinct values of the first capture group of each of `patterns` in `text`. */
export function listCaptures(text, patterns) {
  const matches = patterns.flatMap((pattern) => [...text.matchAll(pattern)]);
  return [...new Set(matches.map(([, capture]) => capture))];
}
