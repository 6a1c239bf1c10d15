import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/lib/environment.js';

const SOURCE_DIRECTORIES = ['core', 'domain', 'features'];
const COMMENT_LINE = /^\s*(\/\/|\/?\*).*$/gm;

/** Returns the code of every module of the server and the domain, without comments. */
export function readServerSource() {
  const sources = SOURCE_DIRECTORIES.flatMap((directoryName) => {
    const directory = path.join(ROOT_DIRECTORY, 'functions', directoryName);
    return readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.js'))
      .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  });
  return sources.join('\n').replace(COMMENT_LINE, '');
}

/** Returns the distinct values of the first capture group of each of `patterns` in `text`. */
export function listCaptures(text, patterns) {
  const matches = patterns.flatMap((pattern) => [...text.matchAll(pattern)]);
  return [...new Set(matches.map(([, capture]) => capture))];
}
