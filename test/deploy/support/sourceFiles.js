import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/lib/environment.js';

export function readProjectFile(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the concatenated JavaScript under `directories`, which are relative to the root. */
export function readSource(directories) {
  const filePaths = directories.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((fileName) => fileName.endsWith('.js'))
      .map((fileName) => path.join(directory, fileName)),
  );
  return filePaths.map(readProjectFile).join('\n');
}

/** Returns the distinct values of the first group of `pattern` in `text`. */
export function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))];
}
