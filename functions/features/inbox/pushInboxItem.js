import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { getDocuments, listDocuments } from '../../core/documents.js';
import { createDeviceQuery } from './pushDevices.js';

const PUSH_TIMEOUT_MS = 1500;

// A request that notifies many accounts waits for a hanging provider only once.
const timedOutContexts = new WeakSet();

async function sendPush({ db, services }, profileId, { id, topic, link, text }) {
  const [[profile], devices] = await Promise.all([
    getDocuments(db, [`profiles/${profileId}`]),
    listDocuments(createDeviceQuery(db, profileId)),
  ]);
  if (!profile?.notifications[topic]) return;
  await services.push.send(profileId, {
    ...text[profile.language],
    link,
    itemId: id,
    devices: devices.map(({ token, platform }) => ({ token, platform })),
  });
}

/** Pushes `item` if its topic is enabled. Never rejects, and waits at most PUSH_TIMEOUT_MS. */
export async function pushInboxItem(context, profileId, item) {
  if (!context.services.push) return;
  const delivery = sendPush(context, profileId, item).catch((error) =>
    logger.error(`Push of inbox item ${item.id} failed.`, error),
  );
  if (timedOutContexts.has(context)) return;

  function recordTimeout() {
    timedOutContexts.add(context);
    logger.warn(`Push of inbox item ${item.id} exceeded ${PUSH_TIMEOUT_MS} ms.`);
  }
  await pTimeout(delivery, { milliseconds: PUSH_TIMEOUT_MS, fallback: recordTimeout });
}
