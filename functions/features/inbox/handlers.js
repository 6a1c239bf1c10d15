import { z } from 'zod';
import { createTextSchema, emptySchema, idSchema } from '../../core/schemas.js';
import { markInboxRead } from './markInboxRead.js';
import { registerDevice, unregisterDevice } from './pushDevices.js';

const MAX_TOKEN_LENGTH = 1024;

const tokenSchema = createTextSchema(MAX_TOKEN_LENGTH).min(1);
const registerDeviceSchema = z.strictObject({
  token: tokenSchema,
  platform: z.enum(['android', 'ios']),
});
const unregisterDeviceSchema = z.strictObject({ token: tokenSchema, profileId: idSchema });

export const callables = {
  markInboxRead: { roles: ['shopper'], schema: emptySchema, run: markInboxRead },
  registerDevice: { roles: ['shopper'], schema: registerDeviceSchema, run: registerDevice },
  unregisterDevice: { roles: 'anyone', schema: unregisterDeviceSchema, run: unregisterDevice },
};
