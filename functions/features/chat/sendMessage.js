import {
  findMessageProblem,
  getOtherParticipantId,
  getUnreadCount,
  MAX_MESSAGES_PER_DAY,
  MAX_MESSAGES_PER_MINUTE,
} from '@fyeka/domain/chat';
import { DAY_MS, MINUTE_MS } from '@fyeka/domain/time';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { describeNewMessage } from './notifications.js';
import { getDisplayFields, runThreadTransaction } from './threads.js';

const PREVIEW_LENGTH = 100;

function createPreview(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const suffix = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + suffix;
}

function consumeMessageLimits(transaction, senderId) {
  const rateLimits = [
    { key: `messagesPerMinute:${senderId}`, limit: MAX_MESSAGES_PER_MINUTE, windowMs: MINUTE_MS },
    { key: `messagesPerDay:${senderId}`, limit: MAX_MESSAGES_PER_DAY, windowMs: DAY_MS },
  ];
  return Promise.all(rateLimits.map((rateLimit) => consumeRateLimit(transaction, rateLimit)));
}

/** Returns a summary of `productId` if the store sells it and it is new to `thread`, or null. */
async function findNewProduct(transaction, thread, productId) {
  if (!productId || productId === thread.productId) return null;
  const product = await transaction.get(`products/${productId}`);
  if (!product?.active || product.storeId !== thread.storeId) return null;
  const { id, title, categoryId, images } = product;
  return { id, title, categoryId, image: images[0] ?? null };
}

async function appendMessage(transaction, thread, { messageId, text, productId }) {
  const { caller, now } = transaction.context;
  const messagePath = `threads/${thread.id}/messages/${messageId}`;
  const [storedMessage, recipient, store] = await transaction.getAll([
    messagePath,
    `profiles/${getOtherParticipantId(thread, caller.id)}`,
    `stores/${thread.storeId}`,
  ]);
  if (storedMessage?.senderId === caller.id) return { sequence: storedMessage.sequence };
  if (storedMessage) throw createRefusal('invalidInput', { field: 'messageId' });
  if (!recipient) throw createRefusal('recipientDeleted');
  if (thread.blockedBy.length > 0) throw createRefusal('threadBlocked');
  await consumeMessageLimits(transaction, caller.id);

  const product = await findNewProduct(transaction, thread, productId);
  const sequence = thread.messageCount + 1;
  transaction.create(messagePath, {
    threadId: thread.id,
    senderId: caller.id,
    text,
    product,
    sequence,
    createdAt: now,
  });

  const shopper = caller.id === thread.shopperId ? caller : recipient;
  const changes = {
    ...getDisplayFields(shopper, store),
    ...(product && { productId: product.id, product }),
    lastMessage: { senderId: caller.id, text: createPreview(text) },
    lastMessageAt: now,
    messageCount: sequence,
    unreadProfileId: recipient.id,
    unreadCount: getUnreadCount(thread, recipient.id) + 1,
  };
  transaction.update(`threads/${thread.id}`, changes);
  notifyProfile(transaction, recipient.id, describeNewMessage({ ...thread, ...changes }));
  return { sequence };
}

/** Returns the message's `sequence` in its thread. Repeating a `messageId` changes nothing. */
export function sendMessage(context, input) {
  throwIfProblem(findMessageProblem(input.text));
  return runThreadTransaction(context, input.threadId, (transaction, thread) =>
    appendMessage(transaction, thread, input),
  );
}
