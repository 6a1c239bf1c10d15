import { emptySchema } from '../../core/schemas.js';
import { markInboxRead } from './markInboxRead.js';
import { registerDevice, unregisterDevice } from './pushDevices.js';
import { registerDeviceSchema, unregisterDeviceSchema } from './schemas.js';

export const callables = {
  markInboxRead: { roles: ['shopper'], schema: emptySchema, run: markInboxRead },
  registerDevice: { roles: ['shopper'], schema: registerDeviceSchema, run: registerDevice },
  unregisterDevice: { roles: 'anyone', schema: unregisterDeviceSchema, run: unregisterDevice },
};
