import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_MESSAGE_LENGTH, MAX_MESSAGES_PER_MINUTE } from '@fyeka/domain/chat';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

async function createScenario() {
  const shop = createTestShop();
  const { shopper, seller, thread } = await shop.createChat();
  const threadId = thread.id;
  return {
    shop,
    shopper,
    seller,
    threadId,
    sendMessage: (sender, fields) => shop.sendMessage(sender, thread, fields),
    markRead: (reader, sequence) => shop.call(reader, 'markThreadRead', { threadId, sequence }),
    setBlocked: (caller, isBlocked) =>
      shop.call(caller, 'setThreadBlocked', { threadId, isBlocked }),
    getThread: () => shop.getDocument(`threads/${threadId}`),
    listInboxItems: ({ id }) => shop.listDocuments(`profiles/${id}/inbox`, { kind: 'newMessage' }),
  };
}

async function createParcelId({ shop, shopper, seller }) {
  const product = await shop.createProduct(seller);
  const lines = [{ productId: product.id, qty: 1 }];
  const order = await shop.placeOrder(shopper, { lines, paymentMethod: 'cod' });
  return order.parcelIds[0];
}

describe('opening a thread', { concurrency: true }, () => {
  test('shows the seller only the first name of the shopper', async () => {
    const { shopper, getThread } = await createScenario();
    const thread = await getThread();
    assert.equal(thread.shopperName, 'Neema');
    assert.doesNotMatch(JSON.stringify(thread), new RegExp(`Mushi|${shopper.phone.slice(4)}`));
  });

  test("gives a parcel's seller the thread that its buyer already has", async () => {
    const scenario = await createScenario();
    const { shop, seller, threadId } = scenario;
    const parcelId = await createParcelId(scenario);
    assert.deepEqual(await shop.call(seller, 'openBuyerThread', { parcelId }), { threadId });
  });

  test("is refused for another store's parcel", async () => {
    const scenario = await createScenario();
    const { shop } = scenario;
    const parcelId = await createParcelId(scenario);
    const otherSeller = await shop.createSeller();
    await assertRefused(shop.call(otherSeller, 'openBuyerThread', { parcelId }), 'notFound');
  });

  test("is refused for the caller's own store", async () => {
    const { shop, seller } = await createScenario();
    await assertRefused(shop.openThread(seller, seller.storeId), 'ownStoreChat');
  });
});

describe('a message', { concurrency: true }, () => {
  test('is stored once when it is sent twice at once', async () => {
    const { shopper, sendMessage, getThread } = await createScenario();
    const fields = { messageId: 'first' };
    await Promise.all([sendMessage(shopper, fields), sendMessage(shopper, fields)]);
    assertFields(await getThread(), { messageCount: 1, unreadCount: 1 });
  });

  test('cannot overwrite a message of the other side', async () => {
    const { shopper, seller, sendMessage } = await createScenario();
    await sendMessage(shopper, { messageId: 'first' });
    await assertRefused(sendMessage(seller, { messageId: 'first' }), 'invalidInput');
  });

  test('is refused from a third account', async () => {
    const { shop, sendMessage } = await createScenario();
    await assertRefused(sendMessage(await shop.createOperator()), 'notFound');
  });

  test('is refused if it is blank or too long', async () => {
    const { shopper, sendMessage } = await createScenario();
    const longText = 'a'.repeat(MAX_MESSAGE_LENGTH + 1);
    await assertRefused(sendMessage(shopper, { text: ' \u200B\n' }), 'required');
    await assertRefused(sendMessage(shopper, { text: longText }), 'tooLong');
  });

  test('is refused above the limit per minute', async () => {
    const { shopper, sendMessage } = await createScenario();
    const calls = Array.from({ length: MAX_MESSAGES_PER_MINUTE + 1 }, () => sendMessage(shopper));
    assert.deepEqual(await countOutcomes(calls), { ok: MAX_MESSAGES_PER_MINUTE, rateLimited: 1 });
  });

  test('carries a product only when the subject changes', async () => {
    const { shop, shopper, seller, sendMessage } = await createScenario();
    const { id: productId, title } = await shop.createProduct(seller);
    assert.equal((await sendMessage(shopper, { productId })).product.title, title);
    assert.equal((await sendMessage(shopper, { productId })).product, null);
  });

  test('does not reveal a hidden product', async () => {
    const { shop, shopper, seller, sendMessage } = await createScenario();
    const { id: productId } = await shop.createProduct(seller);
    await shop.call(seller, 'setListingHidden', { productId, isHidden: true });
    assert.equal((await sendMessage(shopper, { productId })).product, null);
  });

  test("replaces the thread's earlier inbox item", async () => {
    const { shopper, seller, sendMessage, listInboxItems } = await createScenario();
    await sendMessage(shopper);
    await sendMessage(shopper, { text: 'Bei gani?' });
    assert.deepEqual(
      (await listInboxItems(seller)).map(({ text }) => text.en),
      [{ title: 'Message from Neema', body: 'Bei gani?' }],
    );
  });
});

describe('the unread count', { concurrency: true }, () => {
  test('moves to the other side with a reply', async () => {
    const { shopper, seller, sendMessage, getThread } = await createScenario();
    await sendMessage(shopper);
    await sendMessage(seller);
    await sendMessage(seller);
    assertFields(await getThread(), { unreadProfileId: shopper.id, unreadCount: 2 });
  });

  test('keeps a message that arrived after the last one seen', async () => {
    const { shopper, seller, sendMessage, markRead, getThread } = await createScenario();
    const seenMessage = await sendMessage(shopper);
    await sendMessage(shopper);
    await markRead(seller, seenMessage.sequence);
    assertFields(await getThread(), { unreadProfileId: seller.id, unreadCount: 1 });
  });

  test('is cleared together with the inbox item', async () => {
    const { shopper, seller, sendMessage, markRead, getThread, listInboxItems } =
      await createScenario();
    await markRead(seller, (await sendMessage(shopper)).sequence);
    assertFields(await getThread(), { unreadProfileId: null, unreadCount: 0 });
    assert.equal((await listInboxItems(seller))[0].read, true);
  });

  test('cannot be cleared by the sender', async () => {
    const { shopper, seller, sendMessage, markRead, getThread } = await createScenario();
    await markRead(shopper, (await sendMessage(shopper)).sequence);
    assertFields(await getThread(), { unreadProfileId: seller.id, unreadCount: 1 });
  });
});

describe('a block', { concurrency: true }, () => {
  test('stops messages in both directions', async () => {
    const { shopper, seller, sendMessage, setBlocked } = await createScenario();
    await setBlocked(seller, true);
    await assertRefused(sendMessage(shopper), 'threadBlocked');
    await assertRefused(sendMessage(seller), 'threadBlocked');
  });

  test('is removed only by the side that set it', async () => {
    const { shopper, seller, sendMessage, setBlocked } = await createScenario();
    await setBlocked(seller, true);
    await setBlocked(shopper, false);
    await assertRefused(sendMessage(shopper), 'threadBlocked');
    await setBlocked(seller, false);
    assert.equal((await sendMessage(shopper)).sequence, 1);
  });
});
