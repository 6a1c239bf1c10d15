import { MAX_NAME_LENGTH } from '@fyeka/domain/limits';
import { REGIONS } from '@fyeka/domain/regions';
import { LIMIT_RANGES, MAX_SETTING_TEXT_LENGTH } from '@fyeka/domain/settingsRules';
import { z } from 'zod';
import { createTextSchema, regionSchema } from '../../core/schemas.js';

const textSchema = createTextSchema(MAX_SETTING_TEXT_LENGTH);
const regionFeeSchema = z.strictObject({ region: regionSchema, fee: z.number() });
const bankAccountSchema = z.strictObject({
  bankName: createTextSchema(MAX_NAME_LENGTH),
  accountName: createTextSchema(MAX_NAME_LENGTH),
  accountNumber: textSchema,
});

// findSettingsProblems checks the ranges and formats.
export const saveSettingsSchema = z
  .strictObject({
    sameRegionDeliveryFee: z.number(),
    otherRegionDeliveryFee: z.number(),
    regionDeliveryFees: z.array(regionFeeSchema).max(REGIONS.length),
    bankAccount: bankAccountSchema.nullable(),
    platformFeePercent: z.number(),
    supportPhone: textSchema.nullable(),
    supportEmail: textSchema.nullable(),
    termsUrl: textSchema.nullable(),
    privacyUrl: textSchema.nullable(),
    ...Object.fromEntries(Object.keys(LIMIT_RANGES).map((name) => [name, z.number()])),
  })
  .partial();
