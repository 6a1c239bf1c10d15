import { findTextProblem } from './validation.js';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGES_PER_MINUTE = 20;
export const MAX_MESSAGES_PER_DAY = 2000;
export const MAX_NEW_THREADS_PER_HOUR = 60;

export function findMessageProblem(text) {
  return findTextProblem('text', text, { maxLength: MAX_MESSAGE_LENGTH });
}

export function getOtherParticipantId(thread, profileId) {
  return profileId === thread.shopperId ? thread.sellerId : thread.shopperId;
}

/** Replying reads a thread, so only the recipient of its last message has unread ones. */
export function getUnreadCount(thread, profileId) {
  return thread.unreadProfileId === profileId ? thread.unreadCount : 0;
}
