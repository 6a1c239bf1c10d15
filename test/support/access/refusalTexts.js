import { listCaptures, readLocaleFiles } from '../sourceFiles.js';

const PLACEHOLDER = /\{\{(\w+)/g;

function readErrorTexts(language) {
  return Object.assign({}, ...readLocaleFiles(language).map(({ errors }) => errors));
}

const ERROR_TEXTS = { en: readErrorTexts('en'), sw: readErrorTexts('sw') };

export function findRefusalText(reason, language) {
  return ERROR_TEXTS[language][reason] ?? ERROR_TEXTS[language][`${reason}_other`];
}

/** Returns why the app cannot translate the refusal with these `details`, or null. */
export function findWordingProblem(details) {
  const text = findRefusalText(details.reason, 'en');
  if (!text) return `errors.${details.reason} is not in the locales`;
  const missingName = listCaptures(text, [PLACEHOLDER]).find((name) => !(name in details));
  return missingName ? `errors.${details.reason} needs the value "${missingName}"` : null;
}
