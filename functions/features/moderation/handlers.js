import { blockAccount } from './blockAccount.js';
import { blockAccountSchema } from './schemas.js';

export const callables = {
  blockAccount: { roles: ['admin'], schema: blockAccountSchema, run: blockAccount },
};
