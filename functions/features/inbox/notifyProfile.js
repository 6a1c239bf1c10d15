import { getDocument } from '../../core/documents.js';
import { generateId } from '../../core/ids.js';
import { awaitProvider } from '../../core/providerCall.js';

/**
 * @typedef {object} Notification
 * @property {string} kind Names the event, such as 'parcelShipped'.
 * @property {'orders' | 'messages' | 'slash' | 'money' | 'marketing'} topic
 * @property {string} link The app route of its subject.
 * @property {{ en: NotificationText, sw: NotificationText }} text
 *
 * @typedef {{ title: string, body: string }} NotificationText
 */

async function sendPush({ config, db, services }, profileId, { topic, link, text }) {
  if (!services.push) return;
  const profile = await getDocument(db, `profiles/${profileId}`);
  if (!profile?.notifications[topic]) return;
  await awaitProvider(config, services.push.send(profileId, { ...text[profile.language], link }));
}

/**
 * Adds `notification` to the inbox of `profileId`, and pushes it after the commit.
 * @param {Notification} notification
 */
export function notifyProfile(transaction, profileId, notification) {
  transaction.create(`profiles/${profileId}/inbox/${generateId()}`, {
    ...notification,
    read: false,
    createdAt: transaction.now,
  });
  transaction.runAfterCommit(() => sendPush(transaction.context, profileId, notification));
}
