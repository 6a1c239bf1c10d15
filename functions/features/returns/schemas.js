import { MAX_LINE_QTY, MAX_ORDER_LINES } from '@fyeka/domain/limits';
import { MAX_RETURN_PHOTOS, RETURN_REASONS } from '@fyeka/domain/returnRequest';
import { OPERATOR_DECISIONS, SELLER_DECISIONS } from '@fyeka/domain/returnStatus';
import { z } from 'zod';
import { mediaUrlSchema } from '../../core/mediaUrls.js';
import {
  idSchema,
  lineIdSchema,
  noteSchema,
  phoneSchema,
  requestIdSchema,
} from '../../core/schemas.js';

const lineSchema = z.strictObject({ lineId: lineIdSchema, qty: z.int().min(1).max(MAX_LINE_QTY) });

export const requestReturnSchema = z.strictObject({
  requestId: requestIdSchema,
  parcelId: idSchema,
  lines: z.array(lineSchema).max(MAX_ORDER_LINES),
  reason: z.enum(RETURN_REASONS),
  note: noteSchema.default(''),
  photos: z.array(mediaUrlSchema).max(MAX_RETURN_PHOTOS).default([]),
  // Applies only to a cash order; any other refund goes back to where the payment came from.
  mobileNumber: phoneSchema.optional(),
});

export const returnSchema = z.strictObject({ returnId: idSchema });
export const appealReturnSchema = returnSchema.extend({ note: noteSchema });
export const receiveReturnSchema = returnSchema.extend({ restock: z.boolean() });

export const decideReturnSchema = returnSchema.extend({
  decision: z.enum(SELLER_DECISIONS),
  note: noteSchema.default(''),
});

export const decideDisputeSchema = decideReturnSchema.extend({
  decision: z.enum(OPERATOR_DECISIONS),
});
