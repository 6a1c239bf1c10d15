import { MAX_NAME_LENGTH } from '@fyeka/domain/limits';
import { z } from 'zod';
import { mediaUrlSchema } from '../../core/mediaUrls.js';
import {
  createTextSchema,
  idSchema,
  noteSchema,
  phoneSchema,
  regionSchema,
} from '../../core/schemas.js';

export const applyForStoreSchema = z.strictObject({
  name: createTextSchema(MAX_NAME_LENGTH),
  region: regionSchema,
  phone: phoneSchema,
});

export const reviewStoreSchema = z.strictObject({
  storeId: idSchema,
  status: z.enum(['active', 'suspended', 'declined']),
  note: noteSchema.optional(),
  isOfficial: z.boolean().optional(),
  brand: createTextSchema(MAX_NAME_LENGTH).nullish(),
});

export const saveStoreSchema = applyForStoreSchema.extend({
  logo: mediaUrlSchema.nullable(),
  banner: mediaUrlSchema.nullable(),
});
