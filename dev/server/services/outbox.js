import { parseContact } from '@fyeka/domain/contact';

const COLLECTION = 'devOutbox';

/** Returns SMS and mail stand-ins that store each message in `devOutbox` and pass it to `log`. */
export function createOutboxServices({ db, clock, log }) {
  async function storeMessage(message) {
    const reference = db.collection(COLLECTION).doc();
    await reference.set({ id: reference.id, ...message, sentAt: clock.getTime() });
    log(`Message to ${message.to}: ${message.body}`);
  }

  return {
    sms: { send: (to, body) => storeMessage({ to, body }) },
    mail: { send: (to, subject, body) => storeMessage({ to, subject, body }) },
  };
}

export async function listRecentMessages(db, limit) {
  const snapshot = await db.collection(COLLECTION).orderBy('sentAt', 'desc').limit(limit).get();
  return snapshot.docs.map((document) => document.data());
}

export function extractCode(body) {
  return body.match(/\b\d{6}\b/)?.[0];
}

/** Returns the last one-time code sent to `contact`, or undefined. */
export async function readLatestCode(db, contact) {
  const to = parseContact(contact).value;
  const snapshot = await db.collection(COLLECTION).where('to', '==', to).get();
  // `sentAt` follows the movable clock, so it does not give the order of sending.
  return snapshot.docs
    .toSorted((first, second) => first.createTime.toMillis() - second.createTime.toMillis())
    .map((document) => extractCode(document.get('body')))
    .findLast(Boolean);
}
