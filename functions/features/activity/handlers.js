import { z } from 'zod';
import { createdAtCursorSchema } from '../../core/createdAtPaging.js';
import { listActivity } from './listActivity.js';

const listActivitySchema = z.strictObject({ cursor: createdAtCursorSchema });

export const callables = {
  listActivity: { roles: ['admin'], schema: listActivitySchema, run: listActivity },
};
