import { z } from 'zod';
import { idSchema } from '../../core/schemas.js';

export const blockAccountSchema = z.strictObject({ profileId: idSchema, blocked: z.boolean() });
