import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestShop } from '../support/shop.js';

async function createVariantScenario() {
  const shop = createTestShop();
  const product = await shop.createProduct(await shop.createSeller(), {
    retailPrice: 10_000,
    wholesaleTiers: [{ minQty: 10, unitPrice: 8000 }],
    variants: [
      { name: 'M', stock: 20 },
      { name: 'L', stock: 30 },
    ],
  });
  const [medium, large] = product.variants.map(({ id }) => ({
    productId: product.id,
    variantId: id,
  }));

  /** Returns `[stock, reserved]` by variant name. */
  async function readStock() {
    const { variants } = await shop.getDocument(`products/${product.id}`);
    return Object.fromEntries(
      variants.map(({ name, stock, reserved }) => [name, [stock, reserved]]),
    );
  }
  return { shop, buyer: await shop.createShopper(), product, medium, large, readStock };
}

test('variants count together toward a tier', async () => {
  const { shop, buyer, medium, large } = await createVariantScenario();
  const order = await shop.placeOrder(buyer, {
    lines: [
      { ...medium, qty: 4 },
      { ...large, qty: 6 },
    ],
  });
  assert.equal(order.subtotal, 80_000);
});

test('each variant keeps its own stock through a slash, an order and a return', async () => {
  const { shop, buyer, product, medium, large, readStock } = await createVariantScenario();
  const campaign = await shop.createCompletedCampaign(buyer, product, {
    variantId: large.variantId,
  });
  assert.deepEqual(await readStock(), { M: [20, 0], L: [30, 1] });

  const order = await shop.placeOrder(buyer, {
    lines: [
      { ...medium, qty: 4 },
      { ...large, qty: 1, slashId: campaign.id },
    ],
  });
  assert.deepEqual(await readStock(), { M: [20, 4], L: [30, 1] });

  await shop.deliverOrder(await shop.payOrder(order));
  assert.deepEqual(await readStock(), { M: [16, 0], L: [29, 0] });

  await shop.createReceivedReturn(order.parcelIds[0], { qty: 3 });
  assert.deepEqual(await readStock(), { M: [19, 0], L: [29, 0] });
});
