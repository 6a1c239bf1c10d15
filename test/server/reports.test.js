import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_REPORTS_PER_DAY } from '@fyeka/domain/reports';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

async function createScenario() {
  const shop = createTestShop();
  const [chat, operator] = await Promise.all([shop.createChat(), shop.createOperator()]);
  const product = await shop.createProduct(chat.seller);

  async function submitReport(reporter, input) {
    const { reportId } = await shop.call(reporter, 'submitReport', { reason: 'scam', ...input });
    return shop.getDocument(`reports/${reportId}`);
  }

  return {
    ...chat,
    shop,
    product,
    submitReport,
    reportListing: (reporter, fields) =>
      submitReport(reporter, { kind: 'listing', targetId: product.id, ...fields }),
    reportMessage: (reporter, { id, threadId }) =>
      submitReport(reporter, { kind: 'message', targetId: id, threadId }),
    resolveReport: ({ id }, decision) =>
      shop.call(operator, 'resolveReport', { reportId: id, decision, note: 'Checked.' }),
    getProduct: () => shop.getDocument(`products/${product.id}`),
    listOpenReports: () => shop.listDocuments('reports', { status: 'open' }),
  };
}

describe('a report', { concurrency: true }, () => {
  test('holds a copy of the reported message', async () => {
    const { shop, shopper, seller, thread, reportMessage } = await createScenario();
    const message = await shop.sendMessage(seller, thread, { text: 'Pay my own number.' });
    assertFields(await reportMessage(shopper, message), {
      authorId: seller.id,
      authorName: 'Pwani Beauty',
      content: { text: 'Pay my own number.' },
    });
  });

  test("cannot copy a message from other people's thread", async () => {
    const { shop, seller, thread, reportMessage } = await createScenario();
    const message = await shop.sendMessage(seller, thread);
    await assertRefused(reportMessage(await shop.createOperator(), message), 'notFound');
  });

  test('is stored once per reporter', async () => {
    const { shop, shopper, reportListing, listOpenReports } = await createScenario();
    const reporters = [shopper, shopper, await shop.createShopper()];
    await Promise.all(reporters.map((reporter) => reportListing(reporter)));
    assert.equal((await listOpenReports()).length, 2);
  });

  test("is refused for the reporter's own content", async () => {
    const { seller, reportListing } = await createScenario();
    await assertRefused(reportListing(seller), 'ownContentReport');
  });

  test("needs a note with the reason 'other'", async () => {
    const { shopper, reportListing } = await createScenario();
    await assertRefused(reportListing(shopper, { reason: 'other' }), 'required', { field: 'note' });
  });

  test('is refused above the daily limit', async () => {
    const { shop, shopper, product, reportListing } = await createScenario();
    const calls = Array.from({ length: MAX_REPORTS_PER_DAY + 1 }, async (_, index) => {
      const targetId = `copy${index}`;
      await shop.db.doc(`products/${targetId}`).set(product);
      return reportListing(shopper, { targetId });
    });
    assert.deepEqual(await countOutcomes(calls), { ok: MAX_REPORTS_PER_DAY, tooManyReports: 1 });
  });
});

describe("the operator's decision", { concurrency: true }, () => {
  test('dismiss closes the report and keeps the listing', async () => {
    const { shopper, reportListing, resolveReport, getProduct, listOpenReports } =
      await createScenario();
    await resolveReport(await reportListing(shopper), 'dismiss');
    assert.deepEqual(await listOpenReports(), []);
    assert.equal((await getProduct()).active, true);
  });

  test('hideListing takes the listing off sale', async () => {
    const { shopper, reportListing, resolveReport, getProduct } = await createScenario();
    await resolveReport(await reportListing(shopper), 'hideListing');
    assertFields(await getProduct(), { active: false, hiddenBy: 'operator' });
  });

  test('hideListing closes the report of a listing that was deleted since', async () => {
    const { shop, shopper, seller, product, reportListing, resolveReport, listOpenReports } =
      await createScenario();
    const report = await reportListing(shopper);
    await shop.call(seller, 'deleteListing', { productId: product.id });
    await resolveReport(report, 'hideListing');
    assert.deepEqual(await listOpenReports(), []);
  });

  test('removeReview deletes the review and its rating', async () => {
    const { shop, shopper, seller, product, submitReport, resolveReport, getProduct } =
      await createScenario();
    const order = await shop.createDeliveredOrder(shopper, {
      lines: [{ productId: product.id, qty: 1 }],
    });
    const review = { parcelId: order.parcelIds[0], lineId: order.lines[0].id, stars: 1 };
    const { reviewId } = await shop.call(shopper, 'submitReview', review);
    const report = await submitReport(seller, {
      kind: 'review',
      targetId: reviewId,
      reason: 'spam',
    });
    await resolveReport(report, 'removeReview');
    assert.equal(await shop.getDocument(`reviews/${reviewId}`), null);
    assert.equal((await getProduct()).ratingCount, 0);
  });

  test("blockSender refuses the sender's next call", async () => {
    const { shop, shopper, seller, thread, reportMessage, resolveReport } = await createScenario();
    const report = await reportMessage(seller, await shop.sendMessage(shopper, thread));
    await resolveReport(report, 'blockSender');
    await assertRefused(shop.sendMessage(shopper, thread), 'accountBlocked');
  });

  for (const decision of ['hideListing', 'dismiss']) {
    test(`${decision} closes every report of that listing and no other`, async () => {
      const { shop, shopper, seller, reportListing, resolveReport, listOpenReports } =
        await createScenario();
      const otherProduct = await shop.createProduct(seller);
      const unrelatedReport = await reportListing(shopper, { targetId: otherProduct.id });
      await reportListing(await shop.createShopper());
      await resolveReport(await reportListing(shopper), decision);
      assert.deepEqual(await listOpenReports(), [unrelatedReport]);
    });
  }

  test('dismiss leaves open a report of the listing as it was edited later', async () => {
    const { shop, shopper, product, reportListing, resolveReport, listOpenReports } =
      await createScenario();
    const report = await reportListing(shopper);
    await shop.db.doc(`products/${product.id}`).update({ description: 'Pay my own number.' });
    const laterReport = await reportListing(await shop.createShopper());
    await resolveReport(report, 'dismiss');
    assert.deepEqual(await listOpenReports(), [laterReport]);
  });

  test('must match the kind of report', async () => {
    const { shopper, reportListing, resolveReport } = await createScenario();
    const report = await reportListing(shopper);
    await assertRefused(resolveReport(report, 'removeReview'), 'reportDecisionRequired');
  });

  test('cannot replace an earlier decision', async () => {
    const { shopper, reportListing, resolveReport } = await createScenario();
    const report = await reportListing(shopper);
    await resolveReport(report, 'dismiss');
    await assertRefused(resolveReport(report, 'hideListing'), 'reportAlreadyResolved');
  });
});
