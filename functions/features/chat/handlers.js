import { markThreadRead } from './markThreadRead.js';
import { openBuyerThread, openStoreThread } from './openThread.js';
import {
  markThreadReadSchema,
  openBuyerThreadSchema,
  openStoreThreadSchema,
  sendMessageSchema,
  setThreadBlockedSchema,
} from './schemas.js';
import { sendMessage } from './sendMessage.js';
import { setThreadBlocked } from './setThreadBlocked.js';

export const callables = {
  openStoreThread: { roles: ['shopper'], schema: openStoreThreadSchema, run: openStoreThread },
  openBuyerThread: { roles: ['seller'], schema: openBuyerThreadSchema, run: openBuyerThread },
  sendMessage: { roles: ['shopper'], schema: sendMessageSchema, run: sendMessage },
  markThreadRead: { roles: ['shopper'], schema: markThreadReadSchema, run: markThreadRead },
  setThreadBlocked: { roles: ['shopper'], schema: setThreadBlockedSchema, run: setThreadBlocked },
};
