import { PAYOUT_ROLES } from '@fyeka/domain/payouts';
import { z } from 'zod';
import { idSchema, noteSchema, phoneSchema, referenceSchema } from '../../core/schemas.js';

export const requestPayoutSchema = z.strictObject({
  // Required only of an account that is both an earner and a seller.
  role: z.enum(PAYOUT_ROLES).optional(),
  // By default the caller's verified phone.
  mobileNumber: phoneSchema.optional(),
});

export const settlePayoutSchema = z.strictObject({ payoutId: idSchema, receipt: referenceSchema });
export const failPayoutSchema = z.strictObject({ payoutId: idSchema, note: noteSchema });
