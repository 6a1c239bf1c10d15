import { DAY_MS, HOUR_MS } from '@fyeka/domain/time';

/** Returns the `demo` argument of the steps' `seedDemoData`; docs/development.md describes it. */
export function createDemoContext(shop) {
  async function signUp({ contact, name, referralCode }) {
    const { challengeId } = await shop.call(null, 'requestCode', { contact });
    const code = await shop.readLatestCode(contact);
    const { profile } = await shop.call(null, 'verifyCode', { challengeId, code, referralCode });
    await shop.call(profile, 'saveName', { name });
    return { ...profile, name };
  }

  /** Runs `operation` with the shared clock set back from the real time. Calls must not overlap. */
  async function runInPast({ days = 0, hours = 0 }, operation) {
    const durationMs = Math.round(days * DAY_MS + hours * HOUR_MS) + shop.clock.offsetMs;
    await shop.moveClock(-durationMs);
    try {
      return await operation();
    } finally {
      await shop.moveClock(durationMs);
    }
  }

  return { ...shop, signUp, runInPast, accounts: {}, stores: {}, products: {} };
}
