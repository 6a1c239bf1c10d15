import { IMPORT_FIELDS } from '@fyeka/domain/listingImport';
import { z } from 'zod';
import { createTextSchema, idSchema, requestIdSchema } from '../../core/schemas.js';

const MAX_LABEL_LENGTH = 255;

export const importListingsSchema = z.strictObject({
  fileName: createTextSchema(MAX_LABEL_LENGTH),
  // Its size is checked by readTable, whose refusal names the limit.
  base64: z.string().refine((text) => !/[^A-Za-z0-9+/=\r\n]/.test(text)),
  categoryId: idSchema.nullish(),
  columns: z
    .partialRecord(z.enum(IMPORT_FIELDS), createTextSchema(MAX_LABEL_LENGTH).nullable())
    .default({}),
  sheetName: z.string().max(MAX_LABEL_LENGTH).nullish(),
  updateStock: z.boolean().default(false),
  dryRun: z.boolean().default(false),
  requestId: requestIdSchema.optional(),
});
