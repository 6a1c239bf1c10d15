import { listActivity } from './listActivity.js';
import { listActivitySchema } from './schemas.js';

export const callables = {
  listActivity: { roles: ['admin'], schema: listActivitySchema, run: listActivity },
};
