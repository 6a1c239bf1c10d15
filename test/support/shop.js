import '../../dev/lib/environment.js';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { createServer } from '../../functions/server.js';
import { createEndpointClient } from './endpointClient.js';
import { createProjectId } from './projectIds.js';
import { CALLBACK_HEADERS, createTestServices } from './services.js';
import { createShopDriver } from './shopDriver.js';

/**
 * Runs the real handlers in this process, on the emulators, in an empty project of their own.
 * Shops with the same `projectId` and `services` act as instances of one deployment.
 */
export function createTestShop({ projectId = createProjectId(), services, config } = {}) {
  const server = createServer({
    app: initializeApp({ projectId }, randomUUID()),
    services: { ...createTestServices(), ...services },
    config: {
      hashSecret: 'test-secret',
      linkBaseUrl: 'https://fyeka.test',
      // A slow machine must not turn a test's concurrent calls into `busy`.
      queueTimeoutMs: 120_000,
      ...config,
    },
  });
  const fetchEndpoint = createEndpointClient(server);

  /** Posts an authenticated gateway callback and returns the HTTP response. */
  function sendCallback(reference, result) {
    return fetchEndpoint('/paymentWebhook', {
      method: 'POST',
      headers: { ...CALLBACK_HEADERS, 'content-type': 'application/json' },
      body: JSON.stringify({ reference, result }),
    });
  }

  const settlePayment = ({ id, amount }, status) => sendCallback(id, { status, amount });
  return {
    ...createShopDriver(server, settlePayment),
    projectId,
    fetchEndpoint,
    sendCallback,
    /** Returns another server instance of this deployment, with a queue of its own. */
    createInstance: () => createTestShop({ projectId, services: server.services, config }),
  };
}
