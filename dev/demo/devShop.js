import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { createShopDriver } from '../../test/support/shopDriver.js';
import { PROJECT_ID } from '../project.js';
import { createDevServer } from '../server/devServer.js';
import { recordPaymentResult, sendPaymentCallback } from '../server/services/gateway.js';
import { readLatestCode } from '../server/services/outbox.js';
import { moveClock } from '../server/state.js';

/** Returns a shop driver that shares the database, clock and gateway of the dev server at `urls`. */
export function connectDevShop(urls) {
  const server = createDevServer({ app: initializeApp({ projectId: PROJECT_ID }, randomUUID()) });

  async function settlePayment({ id }, status) {
    await sendPaymentCallback(urls.functions, await recordPaymentResult(server.db, id, status));
  }

  return {
    ...createShopDriver(server, settlePayment),
    urls,
    moveClock: (durationMs) => moveClock(server, durationMs),
    readLatestCode: (contact) => readLatestCode(server.db, contact),
  };
}
