import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { execaNode } from 'execa';
import { auditLedger } from '../../functions/features/audit/auditLedger.js';
import { auditStock } from '../../functions/features/audit/auditStock.js';
import { openSnapshot, SCAN_PAGE_SIZE } from '../../functions/features/audit/openSnapshot.js';
import { assertFields } from '../support/assertions.js';
import { createMoneyScenario } from '../support/moneyScenario.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
let scenario, parcel, payout, product;

before(async () => {
  scenario = await createMoneyScenario(shop);
  parcel = await scenario.completeSale([400_000]);
  payout = await shop.requestPayout(scenario.earner);
  const variants = ['Red', 'Blue'].map((name) => ({ name, stock: 5 }));
  product = await shop.createProduct(scenario.seller, { variants, stock: 10 });
  const [red, blue] = product.variants;
  await shop.createCampaign(scenario.buyer, product, { variantId: blue.id });
  await shop.placeOrder(scenario.buyer, {
    lines: [{ productId: product.id, variantId: red.id, qty: 2 }],
  });
});

/** Merges `changes` into the document at `path` until `testContext` ends. */
async function corruptDocument(testContext, path, changes) {
  const reference = shop.db.doc(path);
  const original = await reference.get();
  testContext.after(() => (original.exists ? reference.set(original.data()) : reference.delete()));
  await reference.set(changes, { merge: true });
}

async function assertOnlyFinding(expectedFinding) {
  await shop.runJob('auditBooks');
  assertFields(await shop.getDocument('audits/latest'), {
    findingCount: 1,
    findings: [expectedFinding],
  });
}

function runAuditCommand() {
  const env = { GOOGLE_CLOUD_PROJECT: shop.projectId };
  return execaNode('scripts/audit-books.js', { env, reject: false });
}

test('finds an entry whose legs do not add up to zero', async (testContext) => {
  const path = `ledger/fundsReleased_${parcel.id}`;
  const legs = (await shop.getDocument(path)).legs.filter((leg) => leg.account !== 'feeIncome');
  await corruptDocument(testContext, path, { legs });
  await assertOnlyFinding({ check: 'entry', path, field: 'legs', expected: 0, actual: 20_000 });
});

for (const [field, expected] of Object.entries({ pending: 0, available: 383_000, net: 383_000 })) {
  test(`finds a store's "${field}" that differs from its entries`, async (testContext) => {
    const path = `storeBalances/${parcel.storeId}`;
    await corruptDocument(testContext, path, { [field]: 1 });
    await assertOnlyFinding({ check: 'balance', path, field, expected, actual: 1 });
  });
}

test("finds an earner's balance that has no entries", async (testContext) => {
  const path = `earnerBalances/${scenario.buyer.id}`;
  await corruptDocument(testContext, path, { available: 500 });
  await assertOnlyFinding({ check: 'balance', path, field: 'available', expected: 0, actual: 500 });
});

test('finds a finished order that does not stand at zero', async (testContext) => {
  const [paymentEntry] = await shop.listDocuments('ledger', { kind: 'payment' });
  await corruptDocument(testContext, 'ledger/payment_duplicate', paymentEntry);
  const path = `orders/${parcel.orderId}`;
  await assertOnlyFinding({
    check: 'clearing',
    path,
    field: 'ledger',
    expected: 0,
    actual: 403_000,
  });
});

test('finds a payout that was closed without an entry', async (testContext) => {
  const path = `payouts/${payout.id}`;
  await corruptDocument(testContext, path, { status: 'paid' });
  await assertOnlyFinding({
    check: 'clearing',
    path,
    field: 'ledger',
    expected: 0,
    actual: 12_000,
  });
});

test("finds a product's held stock that differs from the live holds", async (testContext) => {
  const path = `products/${product.id}`;
  await corruptDocument(testContext, path, { reserved: 0 });
  await assertOnlyFinding({ check: 'stock', path, field: 'reserved', expected: 3, actual: 0 });
});

test("finds a variant's held stock that differs from the live holds", async (testContext) => {
  const path = `products/${product.id}`;
  const [red, blue] = (await shop.getDocument(path)).variants;
  await corruptDocument(testContext, path, { variants: [red, { ...blue, reserved: 4 }] });
  const field = `variants.${blue.id}.reserved`;
  await assertOnlyFinding({ check: 'stock', path, field, expected: 1, actual: 4 });
});

test('the command exits with 0 on clean books', async () => {
  const expected = { exitCode: 0, stdout: 'Ledger entries: 5. Findings: 0.' };
  assertFields(await runAuditCommand(), expected);
});

test('the command prints a finding and exits with 1', async (testContext) => {
  await corruptDocument(testContext, `products/${product.id}`, { reserved: 9 });
  const { exitCode, stdout } = await runAuditCommand();
  assert.equal(exitCode, 1);
  assert.match(stdout, /reserved of products\/\w+ is 9, expected 3/);
});

test('orders that commit between its queries raise no alarm', async () => {
  const snapshot = await openSnapshot(shop.db);
  const lines = await scenario.createLines([10_000]);
  async function* tradeAndScanDocuments(query) {
    const buyer = await shop.createShopper();
    await shop.createDeliveredOrder(buyer, { lines });
    await shop.placeOrder(buyer, { lines });
    yield* snapshot.scanDocuments(query);
  }
  const tradingSnapshot = { ...snapshot, scanDocuments: tradeAndScanDocuments };
  assert.deepEqual((await auditLedger(tradingSnapshot)).findings, []);
  assert.deepEqual(await auditStock(tradingSnapshot), []);
});

test('reads every page of entries that share one timestamp', async () => {
  const emptyShop = createTestShop();
  const batch = emptyShop.db.batch();
  for (let index = 0; index <= SCAN_PAGE_SIZE; index += 1) {
    batch.create(emptyShop.db.doc(`ledger/entry${index}`), { legs: [], createdAt: 1 });
  }
  await batch.commit();
  assertFields(await emptyShop.runJob('auditBooks'), { entryCount: SCAN_PAGE_SIZE + 1 });
});
