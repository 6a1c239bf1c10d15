import { exportLedger } from './exportLedger.js';
import { exportLedgerSchema } from './schemas.js';

export const callables = {
  exportLedger: { roles: ['admin'], schema: exportLedgerSchema, run: exportLedger },
};
