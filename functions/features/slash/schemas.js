import { z } from 'zod';
import { timestampCursorSchema } from '../../core/paging.js';
import { codeSchema, idSchema } from '../../core/schemas.js';

export const productIdSchema = z.strictObject({ productId: idSchema });
export const campaignIdSchema = z.strictObject({ campaignId: idSchema });
export const findSlashSchema = z.strictObject({ code: codeSchema });
export const startSlashSchema = productIdSchema.extend({ variantId: idSchema.nullish() });

// findSlashRuleProblems checks the ranges.
export const saveSlashRuleSchema = productIdSchema.extend({
  floorPrice: z.number(),
  helpersNeeded: z.number(),
  quota: z.number(),
});

export const rulePageSchema = z.strictObject({ cursor: timestampCursorSchema });
