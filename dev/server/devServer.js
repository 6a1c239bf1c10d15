import { getFirestore } from 'firebase-admin/firestore';
import { createServer } from '../../functions/server.js';
import { getBasePort } from '../lib/environment.js';
import { DEFAULT_BASE_PORT } from '../ports.js';
import { getUrls } from '../project.js';
import { createDevGateway } from './services/gateway.js';
import { createOutboxServices } from './services/outbox.js';
import { createLocalPushService } from './services/push.js';

/** Returns a clock that runs with the system's, `offsetMs` ahead of it. */
function createMovableClock() {
  const clock = { offsetMs: 0, getTime: () => Date.now() + clock.offsetMs };
  return clock;
}

/**
 * Creates the real server with the stand-ins. They keep their state in Firestore, so instances in
 * the Functions emulator, the demo runner and the browser tests act as one shop.
 *
 * @param {object} options
 * @param {import('firebase-admin/app').App} options.app
 * @param {(line: string) => void} [options.log] Receives each message that a stand-in sends.
 */
export function createDevServer({ app, log = () => {} }) {
  const db = getFirestore(app);
  const clock = createMovableClock();
  const publicUrls = getUrls(getBasePort(DEFAULT_BASE_PORT), process.env.FYEKA_PUBLIC_HOST);

  return createServer({
    app,
    services: {
      clock,
      ...createOutboxServices({ db, clock, log }),
      gateway: createDevGateway({ db, clock, deskUrl: publicUrls.desk }),
      push: createLocalPushService({ log }),
    },
    config: {
      hashSecret: 'dev-hash-secret-that-protects-nothing',
      functionsUrl: publicUrls.functions,
      webAppUrl: publicUrls.app,
      // The demo steps queue many calls on the emulator, and do not retry `busy`.
      queueTimeoutMs: 120_000,
      // 'file://' admits the URLs of the app's local MediaStore.
      mediaPrefixes: ['/media/', 'file://'],
    },
  });
}
