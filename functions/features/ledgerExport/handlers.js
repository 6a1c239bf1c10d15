import { z } from 'zod';
import { createdAtCursorSchema } from '../../core/createdAtPaging.js';
import { exportLedger } from './exportLedger.js';

const exportLedgerSchema = z.strictObject({
  fromDate: z.iso.date(),
  toDate: z.iso.date(),
  cursor: createdAtCursorSchema,
});

export const callables = {
  exportLedger: { roles: ['admin'], schema: exportLedgerSchema, run: exportLedger },
};
