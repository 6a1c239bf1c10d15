import {
  LISTING_FILTERS,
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
import { createTextSchema, idSchema, noteSchema, requestIdSchema } from '../../core/schemas.js';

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

const stockChangeSchema = z.strictObject({ variantId: idSchema.nullish(), difference: z.int() });

export const adjustStockSchema = z.strictObject({
  productId: idSchema,
  requestId: requestIdSchema,
  changes: z.array(stockChangeSchema).min(1).max(MAX_VARIANTS),
});

export const setListingHiddenSchema = z.strictObject({
  productId: idSchema,
  isHidden: z.boolean(),
});

export const moderateListingSchema = setListingHiddenSchema.extend({
  reason: noteSchema.optional(),
});

export const deleteListingSchema = z.strictObject({ productId: idSchema });

export const listStoreListingsSchema = z.strictObject({
  storeId: idSchema,
  text: createTextSchema(MAX_TITLE_LENGTH).default(''),
  filter: z.enum(LISTING_FILTERS).default('all'),
  cursor: z.tuple([z.int(), idSchema]).nullish(),
});
