import { z } from 'zod';
import { codeSchema, contactSchema, idSchema, languageSchema } from '../../core/schemas.js';

export const requestCodeSchema = z.strictObject({
  contact: contactSchema,
  language: languageSchema.default('en'),
});

export const addPhoneSchema = z.strictObject({ challengeId: idSchema, code: codeSchema });

export const verifyCodeSchema = addPhoneSchema.extend({
  referralCode: codeSchema.nullish(),
  language: languageSchema.default('en'),
});
