import { getStartOfDay } from '@fyeka/domain/time';

/** Whether `outgoingMessage` is among the loaded `messages`, newest first, or older than them. */
export function isMessageLoaded(outgoingMessage, messages) {
  const { id, status, sequence } = outgoingMessage;
  const latestSequence = messages[0]?.sequence ?? 0;
  if (status === 'sent') return sequence <= latestSequence;
  return messages.some((message) => message.id === id);
}

/** Returns a thread's rows, newest first: its outbox, then its stored `messages`. */
export function buildMessageRows(messages, outgoingMessages) {
  const pendingMessages = outgoingMessages.filter((message) => !isMessageLoaded(message, messages));
  const allMessages = [...pendingMessages.reverse(), ...messages];
  return allMessages.map((message, index) => {
    const olderMessage = allMessages[index + 1];
    const isFirstOfDay =
      !olderMessage || getStartOfDay(olderMessage.createdAt) < getStartOfDay(message.createdAt);
    return { id: message.id, message, isFirstOfDay };
  });
}
