import { MAX_PARCELS_PER_SHIPMENT, MAX_REFERENCE_LENGTH } from '@fyeka/domain/limits';
import { SHIPPED_CANCEL_REASONS, UNSHIPPED_CANCEL_REASONS } from '@fyeka/domain/orderStatus';
import { z } from 'zod';
import { createTextSchema, idSchema, noteSchema } from '../../core/schemas.js';

export const parcelSchema = z.strictObject({ parcelId: idSchema });

export const shipParcelsSchema = z.strictObject({
  parcelIds: z.array(idSchema).min(1).max(MAX_PARCELS_PER_SHIPMENT),
  carrier: createTextSchema(MAX_REFERENCE_LENGTH).optional(),
  waybill: createTextSchema(MAX_REFERENCE_LENGTH).optional(),
});

export const cancelParcelSchema = parcelSchema.extend({
  reason: z.enum([...UNSHIPPED_CANCEL_REASONS, ...SHIPPED_CANCEL_REASONS]),
  note: noteSchema.default(''),
  // Applies only to a shipped parcel; an unshipped one always goes back into stock.
  restock: z.boolean().default(false),
});
