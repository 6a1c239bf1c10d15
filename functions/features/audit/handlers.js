import { auditBooks } from './auditBooks.js';

export const jobs = {
  auditBooks: { schedule: 'every day 03:00', run: auditBooks, options: { timeoutSeconds: 1800 } },
};
