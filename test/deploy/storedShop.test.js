import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fyeka/domain/time';
import { assertFields, assertRefused } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';
import {
  DATA_FORMAT_VERSION,
  getExportPath,
  parseExport,
  writeDocuments,
} from './storedShop/storedDocuments.js';

for (let formatVersion = 1; formatVersion <= DATA_FORMAT_VERSION; formatVersion += 1) {
  describe(`a shop stored in format ${formatVersion}`, () => {
    const exportText = readFileSync(getExportPath(formatVersion), 'utf8');
    const { exportedAt, ids, documents } = parseExport(exportText);
    const operator = { id: ids.operatorId };
    const seller = { id: ids.sellerId };
    const buyer = { id: ids.buyerId };
    let shop;

    beforeEach(async () => {
      shop = createTestShop();
      shop.clock.setTime(exportedAt + 2 * MINUTE_MS);
      await writeDocuments(shop.db, documents);
    });

    test('signs its buyer in to the same account', async () => {
      const { phone } = await shop.getDocument(`profiles/${buyer.id}`);
      const { challengeId } = await shop.call(null, 'requestCode', { contact: phone });
      const [code] = shop.services.sms.sentMessages[0].body.match(/\d{6}/);
      const { token } = await shop.call(null, 'verifyCode', { challengeId, code });
      assert.equal(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid, buyer.id);
    });

    test('finds its product from the search snapshot', async () => {
      const { items } = await shop.call(null, 'search', { text: 'lotion' });
      assertFields(items[0], { id: ids.productId, price: 120_000 });
    });

    test('serves its photo', async () => {
      const { product } = await shop.call(null, 'getProductPage', { productId: ids.productId });
      const response = await shop.fetchEndpoint(product.images[0]);
      assert.equal(response.headers.get('content-type'), 'image/jpeg');
    });

    test('remembers that the buyer used the voucher', async () => {
      const [address] = await shop.listDocuments('addresses', { profileId: buyer.id });
      const fields = { lines: [{ productId: ids.productId, qty: 1 }], voucherCode: 'LEO5000' };
      const order = shop.placeOrder({ ...buyer, addressId: address.id }, fields);
      await assertRefused(order, 'voucherUserLimit');
    });

    test('takes payment for its unpaid order', async () => {
      const order = await shop.payOrder({ id: ids.unpaidOrderId });
      assertFields(order, { status: 'confirmed', paymentStatus: 'paid' });
      await shop.assertAuditIsClean();
    });

    test('delivers its cash order', async () => {
      const order = await shop.deliverOrder(await shop.getDocument(`orders/${ids.cashOrderId}`));
      assertFields(order, { status: 'delivered', paymentStatus: 'paid' });
      await shop.assertAuditIsClean();
    });

    test('finishes its open return and refunds the whole payment', async () => {
      const openReturn = await shop.getDocument(`returns/${ids.openReturnId}`);
      const { refundId } = await shop.receiveReturn(await shop.approveReturn(openReturn));
      await shop.settleRefund(ids.dueRefundId, { operator, receipt: 'QGH7K2LM01' });
      const { paymentId } = await shop.settleRefund(refundId, { operator, receipt: 'QGH7K2LM02' });

      const payment = await shop.getDocument(`payments/${paymentId}`);
      assertFields(payment, { status: 'refunded', refundedAmount: 243_000 });
      await shop.assertAuditIsClean();
    });

    test('settles its open payout', async () => {
      const payout = await shop.settlePayout({ id: ids.openPayoutId }, { receipt: 'QGH7K2LM03' });
      assertFields(payout, { status: 'paid', amount: 12_000 });
      await shop.assertAuditIsClean();
    });

    test('completes its slash campaign', async () => {
      const campaign = await shop.cutCampaign({ id: ids.campaignId }, [await shop.createShopper()]);
      assertFields(campaign, { status: 'completed', currentPrice: 100_000 });
    });

    test('continues its chat', async () => {
      assertFields(await shop.sendMessage(seller, { id: ids.threadId }), { sequence: 2 });
    });

    test('runs every job ten days later', async () => {
      shop.clock.advanceTime(10 * DAY_MS);
      const results = Object.entries(await shop.runJobs());

      const failedJobs = results.filter(([, result]) => result?.failedCount > 0);
      assert.deepEqual(failedJobs, []);
      assertFields(await shop.getDocument(`orders/${ids.unpaidOrderId}`), { status: 'cancelled' });
      assert.deepEqual(await shop.listDocuments('accountDeletions'), []);
      await shop.assertAuditIsClean();
    });
  });
}
