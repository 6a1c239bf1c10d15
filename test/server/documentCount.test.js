import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_COUNTED_DOCUMENTS } from '@fyeka/domain/cappedCount';
import { countDocuments } from '../bench/support/documentCount.js';
import { writeDocuments } from '../bench/support/growShop.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const earner = await shop.createEarner();
const getSummary = () => shop.call(earner, 'getEarnerSummary');
const countsWithoutReferrals = await countDocuments(getSummary);
const referrals = Array.from({ length: MAX_COUNTED_DOCUMENTS + 1 }, (_, index) => ({
  id: `friend${index}`,
  referredBy: earner.id,
}));
await writeDocuments(shop.db, 'profiles', referrals);

test('an aggregation of more than 1,000 documents counts as two reads', async () => {
  const { reads } = await countDocuments(() => shop.db.collection('profiles').count().get());
  assert.equal(reads, 2);
});

test("the reads of an earner's summary do not grow with their referrals", async () => {
  assert.deepEqual(await countDocuments(getSummary), countsWithoutReferrals);
});
