import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runTransaction } from '../../functions/core/transaction.js';
import { removeReview } from '../../functions/features/reviews/removeReview.js';
import { assertFields, assertRefused, countOutcomes } from '../support/assertions.js';
import { createReturnScenario } from '../support/returnScenario.js';
import { createTestShop } from '../support/shop.js';

const createScenario = (fields) => createReturnScenario(createTestShop(), fields);

function submitReview(shop, { profileId, parcelIds, lines }, stars) {
  const input = { parcelId: parcelIds[0], lineId: lines[0].id, stars, text: 'Smells lovely.' };
  return shop.call({ id: profileId }, 'submitReview', input);
}

async function moderateReview(shop, id) {
  await runTransaction(await shop.createContext(), (transaction) =>
    removeReview(transaction, { id }),
  );
}

describe('a review', { concurrency: true }, () => {
  test('shows a first name and is linked from its line', async () => {
    const { shop, order, getParcel } = await createScenario();
    const { reviewId } = await submitReview(shop, order, 5);
    assertFields(await shop.getDocument(`reviews/${reviewId}`), { firstName: 'Neema', stars: 5 });
    assert.equal((await getParcel()).lines[0].reviewId, reviewId);
  });

  test("counts in the product's rating beside concurrent reviews", async () => {
    const { shop, buyer, lines, order, getProduct } = await createScenario();
    const secondOrder = await shop.createDeliveredOrder(buyer, { lines });
    await Promise.all([submitReview(shop, order, 5), submitReview(shop, secondOrder, 2)]);
    assertFields(await getProduct(), {
      ratingAvg: 3.5,
      ratingCount: 2,
      ratingCounts: [0, 1, 0, 0, 1],
    });
  });

  test('is the only one of its line', async () => {
    const { shop, order } = await createScenario();
    const calls = [3, 4, 5].map((stars) => submitReview(shop, order, stars));
    assert.deepEqual(await countOutcomes(calls), { ok: 1, alreadyReviewed: 2 });
  });

  test('sent again unchanged counts once', async () => {
    const { shop, order, getProduct } = await createScenario();
    await submitReview(shop, order, 4);
    await submitReview(shop, order, 4);
    assert.equal((await getProduct()).ratingCount, 1);
  });

  test('is refused before delivery', async () => {
    const { shop, buyer, lines } = await createScenario();
    const order = await shop.createConfirmedOrder(buyer, { lines });
    await assertRefused(submitReview(shop, order, 5), 'parcelNotDelivered');
  });

  test('is refused from anyone but the buyer', async () => {
    const { shop, seller, order } = await createScenario();
    await assertRefused(submitReview(shop, { ...order, profileId: seller.id }, 5), 'notFound');
  });

  test('stays after a return', async () => {
    const { shop, order, parcelId, getParcel, getProduct } = await createScenario();
    const { reviewId } = await submitReview(shop, order, 1);
    await shop.createReceivedReturn(parcelId);
    assert.equal((await getParcel()).lines[0].reviewId, reviewId);
    assert.equal((await getProduct()).ratingCount, 1);
  });

  test('removed twice leaves the rating once', async () => {
    const { shop, order, getProduct } = await createScenario();
    const { reviewId } = await submitReview(shop, order, 1);
    await moderateReview(shop, reviewId);
    await moderateReview(shop, reviewId);
    assertFields(await getProduct(), {
      ratingAvg: 0,
      ratingCount: 0,
      ratingCounts: [0, 0, 0, 0, 0],
    });
  });

  test('cannot be posted again after its removal', async () => {
    const { shop, order } = await createScenario();
    const { reviewId } = await submitReview(shop, order, 1);
    await moderateReview(shop, reviewId);
    await assertRefused(submitReview(shop, order, 1), 'alreadyReviewed');
  });
});
