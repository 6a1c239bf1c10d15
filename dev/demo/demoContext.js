import { parseContact } from '@fyeka/domain/contact';
import { DAY_MS, HOUR_MS } from '@fyeka/domain/time';
import { readLatestCode } from '../server/services/outbox.js';
import { moveClock } from '../server/state.js';

/** Returns the `demo` argument of the steps' `seedDemoData`; docs/development.md describes it. */
export function createDemoContext(server) {
  const { db, services } = server;

  function call(account, name, input = {}) {
    return server.call(name, input, { uid: account?.id, ip: 'demo' });
  }

  async function signUp({ contact, name, referralCode }) {
    const { challengeId } = await call(null, 'requestCode', { contact });
    const code = await readLatestCode(db, parseContact(contact).value);
    const { profile } = await call(null, 'verifyCode', { challengeId, code, referralCode });
    await call(profile, 'saveName', { name });
    return { ...profile, name };
  }

  async function runInPast({ days = 0, hours = 0 }, operation) {
    const durationMs = Math.round(days * DAY_MS + hours * HOUR_MS) + services.clock.offsetMs;
    await moveClock(server, -durationMs);
    try {
      return await operation();
    } finally {
      await moveClock(server, durationMs);
    }
  }

  return {
    server,
    db,
    call,
    signUp,
    runInPast,
    getTime: services.clock.getTime,
    runJobs: server.runJobs,
    accounts: {},
    stores: {},
    products: {},
  };
}
