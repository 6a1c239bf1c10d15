import { z } from 'zod';
import { amountSchema } from '../../core/schemas.js';
import { EXPORT_SECTIONS } from './exportAccountData.js';

const DOCUMENT_PATH = /^[a-z]{1,40}\/[a-z0-9][\w-]{0,400}(\/[a-z]{1,40}\/[a-z0-9][\w-]{0,400})?$/i;

const pagePositionSchema = z.strictObject({
  section: z.enum(Object.keys(EXPORT_SECTIONS)),
  cursor: z.string().regex(DOCUMENT_PATH),
});
export const exportSchema = z.strictObject({ after: pagePositionSchema.nullish() });
export const deleteAccountSchema = z.strictObject({ waivedAmount: amountSchema.default(0) });
