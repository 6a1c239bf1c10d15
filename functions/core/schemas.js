import { parseContact } from '@fyeka/domain/contact';
import { MAX_NOTE_LENGTH, MAX_REFERENCE_LENGTH } from '@fyeka/domain/limits';
import { MAX_AMOUNT } from '@fyeka/domain/money';
import { parsePhone } from '@fyeka/domain/phone';
import { REGIONS } from '@fyeka/domain/regions';
import { normalizeCode } from '@fyeka/domain/text';
import { z } from 'zod';
import { createRefusal } from './refusal.js';

const MAX_CONTACT_LENGTH = 254;
const MAX_TIMESTAMP = Date.UTC(2200, 0);

/** Builds a schema from a domain parser; a parse failure keeps the parser's `reason`. */
function createParserSchema(parse) {
  return z
    .string()
    .max(MAX_CONTACT_LENGTH)
    .transform((text, context) => {
      const result = parse(text);
      if (result.reason) context.addIssue({ code: 'custom', params: result });
      return result;
    });
}

/** A trimmed string. Lone surrogates are replaced because Firestore cannot store them. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .overwrite((text) => text.toWellFormed());
}

export const emptySchema = z.strictObject({});
// The first character excludes Firestore's reserved `__name__` ids.
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
// A line's id joins the ids of its product, variant and slash campaign.
export const lineIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,386}$/);
export const requestIdSchema = createTextSchema(128).min(1);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const languageSchema = z.enum(['en', 'sw']);
export const regionSchema = z.enum(REGIONS);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const referenceSchema = createTextSchema(MAX_REFERENCE_LENGTH).min(1);
/** A typed code. The result may hold any character: never use it as a document id unchecked. */
export const codeSchema = createTextSchema(MAX_REFERENCE_LENGTH).transform(normalizeCode);
export const contactSchema = createParserSchema(parseContact);
export const phoneSchema = createParserSchema(parsePhone).transform(({ value }) => value);

function getIssueProblem(issue) {
  if (issue.params?.reason) return issue.params;
  if (issue.origin === 'string' && issue.code === 'too_big') {
    return { reason: 'tooLong', maxLength: issue.maximum };
  }
  if (issue.origin === 'string' && issue.minimum === 1) return { reason: 'required' };
  return { reason: 'invalidInput' };
}

/** Returns `input` parsed by `schema`, or refuses with the first invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const problem = getIssueProblem(issue);
  throw createRefusal(problem.reason, { ...problem, field: issue.path.join('.') });
}
