import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/lib/environment.js';
import { listCaptures } from './serverSources.js';

const PLACEHOLDER = /\{\{(\w+)/g;

function readErrorTexts(language) {
  const directory = path.join(ROOT_DIRECTORY, 'mobile/locales', language);
  const readErrors = (fileName) =>
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).errors;
  const fileNames = readdirSync(directory, { recursive: true });
  return Object.assign({}, ...fileNames.filter((name) => name.endsWith('.json')).map(readErrors));
}

const ERROR_TEXTS = { en: readErrorTexts('en'), sw: readErrorTexts('sw') };

export function findRefusalText(reason, language) {
  return ERROR_TEXTS[language][reason] ?? ERROR_TEXTS[language][`${reason}_other`];
}

/** Returns why the app cannot word the refusal with these `details`, or null. */
export function findWordingProblem(details) {
  const text = findRefusalText(details.reason, 'en');
  if (!text) return `errors.${details.reason} is not in the locales`;
  const missingName = listCaptures(text, [PLACEHOLDER]).find((name) => !(name in details));
  return missingName ? `errors.${details.reason} needs the value "${missingName}"` : null;
}
