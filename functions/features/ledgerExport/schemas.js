import { z } from 'zod';
import { timestampCursorSchema } from '../../core/paging.js';

export const exportLedgerSchema = z.strictObject({
  fromDate: z.iso.date(),
  toDate: z.iso.date(),
  cursor: timestampCursorSchema,
});
