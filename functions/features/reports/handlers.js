import { resolveReport } from './resolveReport.js';
import { resolveReportSchema, submitReportSchema } from './schemas.js';
import { submitReport } from './submitReport.js';

export const callables = {
  submitReport: { roles: ['shopper'], schema: submitReportSchema, run: submitReport },
  resolveReport: { roles: ['admin'], schema: resolveReportSchema, run: resolveReport },
};
