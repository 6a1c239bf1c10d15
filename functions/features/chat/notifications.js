/** A thread has one inbox item per side, which each new message replaces. */
export function getThreadInboxItemId(thread) {
  return `thread_${thread.id}`;
}

export function describeNewMessage(thread) {
  const { senderId, text } = thread.lastMessage;
  const senderName = senderId === thread.shopperId ? thread.shopperName : thread.storeName;
  return {
    id: getThreadInboxItemId(thread),
    actorId: senderId,
    kind: 'newMessage',
    topic: 'messages',
    link: `/chat/${thread.id}`,
    text: {
      en: { title: `Message from ${senderName || 'a customer'}`, body: text },
      sw: { title: `Ujumbe kutoka kwa ${senderName || 'mteja'}`, body: text },
    },
  };
}
