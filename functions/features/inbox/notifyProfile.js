import { generateId } from '../../core/ids.js';
import { pushInboxItem } from './pushInboxItem.js';

/**
 * @typedef {object} Notification
 * @property {string} [id] Replaces the inbox item that has this id, instead of adding one.
 * @property {string} [actorId] The account that it quotes. Deleting that account deletes the item.
 * @property {string} kind Names the event, such as 'parcelShipped'.
 * @property {'orders' | 'messages' | 'slash' | 'money' | 'marketing'} topic
 * @property {string} link The app route of its subject.
 * @property {{ en: NotificationText, sw: NotificationText }} text
 *
 * @typedef {{ title: string, body: string }} NotificationText
 */

/**
 * Adds `notification` to the inbox of `profileId`, and pushes it after the commit.
 * @param {Notification} notification
 */
export function notifyProfile(transaction, profileId, notification) {
  const itemId = notification.id ?? generateId();
  const item = transaction.set(`profiles/${profileId}/inbox/${itemId}`, {
    ...notification,
    read: false,
    createdAt: transaction.now,
  });
  transaction.runAfterCommit(() => pushInboxItem(transaction.context, profileId, item));
}
