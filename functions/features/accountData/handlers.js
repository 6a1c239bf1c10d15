import { emptySchema } from '../../core/schemas.js';
import { deleteAccount } from './deleteAccount.js';
import { checkAccountDeletion } from './deletionProblems.js';
import { finishAccountDeletions } from './erasePersonalData.js';
import { exportAccountData } from './exportAccountData.js';
import { deleteAccountSchema, exportSchema } from './schemas.js';

export const callables = {
  exportAccountData: { roles: ['shopper'], schema: exportSchema, run: exportAccountData },
  checkAccountDeletion: { roles: ['shopper'], schema: emptySchema, run: checkAccountDeletion },
  deleteAccount: { roles: ['shopper'], schema: deleteAccountSchema, run: deleteAccount },
};

export const jobs = {
  finishAccountDeletions: { schedule: 'every 15 minutes', run: finishAccountDeletions },
};
