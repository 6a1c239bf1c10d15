import { randomUUID } from 'expo-crypto';

import { sendMessage } from '../lib/chat';
import { getServerTime } from '../lib/clock';
import { reportError } from '../lib/errors';
import { addSignOutListener } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

const INITIAL_STATE = { draftsByThreadId: {}, outbox: [] };

/** A send that a restart interrupts is restored as failed, so that it can be retried. */
function selectStoredState({ draftsByThreadId, outbox }) {
  const unsentMessages = outbox.filter(({ status }) => status !== 'sent');
  return {
    draftsByThreadId,
    outbox: unsentMessages.map((message) => ({ ...message, status: 'failed' })),
  };
}

/** `outbox` holds messages, oldest first, with the `status` 'sending', 'failed' or 'sent'. */
export const useChatStore = createPersistedStore('chat', INITIAL_STATE, {
  partialize: selectStoredState,
});

addSignOutListener(() => useChatStore.setState(INITIAL_STATE));

// Sends are sequential, so that the server stores messages in the order in which they were typed.
let lastDelivery = Promise.resolve();

function updateMessage(messageId, changes) {
  useChatStore.setState(({ outbox }) => ({
    outbox: outbox.map((message) =>
      message.id === messageId ? { ...message, ...changes } : message,
    ),
  }));
}

function findMessage(messageId) {
  return useChatStore.getState().outbox.find(({ id }) => id === messageId);
}

async function deliverMessage(messageId) {
  const message = findMessage(messageId);
  if (!message) return;
  const { threadId, text, productId } = message;
  try {
    const { sequence } = await sendMessage({ threadId, messageId, text, productId });
    updateMessage(messageId, { status: 'sent', sequence });
  } catch (error) {
    // The listener has already removed a message whose response alone was lost.
    if (findMessage(messageId)) reportError(error);
    updateMessage(messageId, { status: 'failed' });
  }
}

function scheduleDelivery(messageId) {
  lastDelivery = lastDelivery.then(() => deliverMessage(messageId));
}

/** @param {{ threadId: string, senderId: string, text: string, productId?: string }} fields */
export function enqueueMessage(fields) {
  const message = { ...fields, id: randomUUID(), createdAt: getServerTime(), status: 'sending' };
  useChatStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
  scheduleDelivery(message.id);
}

/** Reuses `messageId`, by which the server recognises a message that it has already stored. */
export function retryMessage(messageId) {
  updateMessage(messageId, { status: 'sending' });
  scheduleDelivery(messageId);
}

export function removeFromOutbox(messageId) {
  useChatStore.setState(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== messageId) }));
}

export function saveDraft(threadId, text) {
  const { [threadId]: _previousDraft, ...otherDrafts } = useChatStore.getState().draftsByThreadId;
  const draftsByThreadId = text ? { ...otherDrafts, [threadId]: text } : otherDrafts;
  useChatStore.setState({ draftsByThreadId });
}
