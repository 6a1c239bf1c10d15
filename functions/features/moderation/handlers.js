import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';
import { blockAccount } from './blockAccount.js';

const blockAccountSchema = z.strictObject({ profileId: idSchema, blocked: z.boolean() });

export const callables = {
  blockAccount: { roles: ['admin'], schema: blockAccountSchema, run: blockAccount },
};
