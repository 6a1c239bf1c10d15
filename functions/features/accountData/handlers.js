import { z } from 'zod';
import { amountSchema, emptySchema } from '../../core/schemas.js';
import { deleteAccount } from './deleteAccount.js';
import { checkAccountDeletion } from './deletionProblems.js';
import { finishAccountDeletions } from './erasePersonalData.js';
import { EXPORT_SECTIONS, exportAccountData } from './exportAccountData.js';

const DOCUMENT_PATH = /^[a-z]{1,40}\/[a-z0-9][\w-]{0,400}(\/[a-z]{1,40}\/[a-z0-9][\w-]{0,400})?$/i;

const pagePositionSchema = z.strictObject({
  section: z.enum(Object.keys(EXPORT_SECTIONS)),
  cursor: z.string().regex(DOCUMENT_PATH),
});
const exportSchema = z.strictObject({ after: pagePositionSchema.nullish() });
const deleteAccountSchema = z.strictObject({ waivedAmount: amountSchema.default(0) });

export const callables = {
  exportAccountData: { roles: ['shopper'], schema: exportSchema, run: exportAccountData },
  checkAccountDeletion: { roles: ['shopper'], schema: emptySchema, run: checkAccountDeletion },
  deleteAccount: { roles: ['shopper'], schema: deleteAccountSchema, run: deleteAccount },
};

export const jobs = {
  finishAccountDeletions: { schedule: 'every 15 minutes', run: finishAccountDeletions },
};
