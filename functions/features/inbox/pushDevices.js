import { deriveId } from '../../core/ids.js';
import { runTransaction } from '../../core/transaction.js';

export const MAX_DEVICES_PER_PROFILE = 5;

// Keyed by token, so that a shared phone belongs only to the account that registered it last.
function getDevicePath(token) {
  return `pushDevices/${deriveId(token)}`;
}

export function createDeviceQuery(db, profileId) {
  return db.collection('pushDevices').where('profileId', '==', profileId);
}

/** Stores the caller's `token`, and evicts their oldest devices above MAX_DEVICES_PER_PROFILE. */
export function registerDevice(context, { token, platform }) {
  const { db, caller, now } = context;
  return runTransaction(context, async (transaction) => {
    const devices = await transaction.list(createDeviceQuery(db, caller.id));
    const evictedDevices = devices
      .filter((device) => device.token !== token)
      .sort((first, second) => second.registeredAt - first.registeredAt)
      .slice(MAX_DEVICES_PER_PROFILE - 1);
    for (const device of evictedDevices) transaction.delete(getDevicePath(device.token));
    transaction.set(getDevicePath(token), {
      profileId: caller.id,
      token,
      platform,
      registeredAt: now,
    });
  });
}

/** The `token` is the credential, so that a phone can call this after an offline sign-out. */
export function unregisterDevice(context, { token, profileId }) {
  return runTransaction(context, async (transaction) => {
    const device = await transaction.get(getDevicePath(token));
    if (device?.profileId === profileId) transaction.delete(getDevicePath(token));
  });
}
