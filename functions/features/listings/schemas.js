import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LISTING_PHOTOS,
  MAX_SKU_LENGTH,
  MAX_TIERS,
  MAX_TITLE_LENGTH,
  MAX_VARIANT_NAME_LENGTH,
  MAX_VARIANTS,
  SELLING_UNITS,
} from '@fyeka/domain/listing';
import { z } from 'zod';
import { mediaUrlSchema } from '../../core/mediaUrls.js';
import { createTextSchema, idSchema, requestIdSchema } from '../../core/schemas.js';

const tierSchema = z.strictObject({ minQty: z.int(), unitPrice: z.int() });

const variantSchema = z.strictObject({
  id: idSchema.optional(),
  name: createTextSchema(MAX_VARIANT_NAME_LENGTH),
  stock: z.int().optional(),
});

// Numeric ranges are checked by findListingProblems. An omitted field keeps its stored value.
export const saveListingSchema = z.strictObject({
  productId: idSchema.nullish(),
  requestId: requestIdSchema.optional(),
  title: createTextSchema(MAX_TITLE_LENGTH),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  categoryId: idSchema,
  images: z.array(mediaUrlSchema).max(MAX_LISTING_PHOTOS),
  retailPrice: z.int(),
  wholesaleTiers: z.array(tierSchema).max(MAX_TIERS),
  stock: z.int().optional(),
  sku: createTextSchema(MAX_SKU_LENGTH).nullish(),
  unit: z.enum(SELLING_UNITS).optional(),
  wholesaleOnly: z.boolean().optional(),
  variants: z.array(variantSchema).max(MAX_VARIANTS).optional(),
});
