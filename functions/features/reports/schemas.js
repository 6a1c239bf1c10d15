import { REPORT_DECISIONS_BY_KIND, REPORT_REASONS_BY_KIND } from '@fyeka/domain/reports';
import { z } from 'zod';
import { idSchema, noteSchema } from '../../core/schemas.js';

export const submitReportSchema = z
  .strictObject({
    kind: z.enum(Object.keys(REPORT_REASONS_BY_KIND)),
    targetId: idSchema,
    threadId: idSchema.optional(),
    reason: z.enum(Object.values(REPORT_REASONS_BY_KIND).flat()),
    note: noteSchema.default(''),
  })
  .refine(({ kind, threadId }) => kind !== 'message' || threadId, { path: ['threadId'] });

export const resolveReportSchema = z.strictObject({
  reportId: idSchema,
  decision: z.enum(Object.values(REPORT_DECISIONS_BY_KIND).flat()),
  note: noteSchema.default(''),
});
