import { z } from 'zod';
import { createTextSchema, idSchema } from '../../core/schemas.js';

const MAX_TOKEN_LENGTH = 1024;

const tokenSchema = createTextSchema(MAX_TOKEN_LENGTH).min(1);
export const registerDeviceSchema = z.strictObject({
  token: tokenSchema,
  platform: z.enum(['android', 'ios']),
});
export const unregisterDeviceSchema = z.strictObject({ token: tokenSchema, profileId: idSchema });
