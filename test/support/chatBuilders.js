import { randomUUID } from 'node:crypto';

export async function openThread(shop, shopper, storeId) {
  const { threadId } = await shop.call(shopper, 'openStoreThread', { storeId });
  return shop.getDocument(`threads/${threadId}`);
}

/** Sends a message as `sender` and returns it. `fields` are those of the `sendMessage` call. */
export async function sendMessage(shop, sender, thread, fields) {
  const input = { threadId: thread.id, messageId: randomUUID(), text: 'Habari?', ...fields };
  await shop.call(sender, 'sendMessage', input);
  return shop.getDocument(`threads/${thread.id}/messages/${input.messageId}`);
}

/** Creates a shopper, a seller and their empty thread. */
export async function createChat(shop) {
  const [shopper, seller] = await Promise.all([shop.createShopper(), shop.createSeller()]);
  return { shopper, seller, thread: await openThread(shop, shopper, seller.storeId) };
}
