import { MAX_NOTE_LENGTH } from './limits.js';
import { sanitizeInput } from './text.js';

// A problem is `{ reason, field, ...values }`. Each check returns one, or null.

export function findTextProblem(field, text, { maxLength, isRequired = true }) {
  if (isRequired && sanitizeInput(text) === '') return { reason: 'required', field };
  return text.trim().length > maxLength ? { reason: 'tooLong', field, maxLength } : null;
}

export function findNoteProblem(note, { isRequired = true } = {}) {
  return findTextProblem('note', note, { maxLength: MAX_NOTE_LENGTH, isRequired });
}

export function findRangeProblem(field, value, { min, max }) {
  const isInRange = Number.isInteger(value) && value >= min && value <= max;
  return isInRange ? null : { reason: 'outOfRange', field, min, max };
}

/** Converts the `result` of a parser such as `parsePhone` to a problem on `field`. */
export function findParseProblem(field, result) {
  return result.reason ? { ...result, field } : null;
}
