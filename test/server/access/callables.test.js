import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { afterEach, describe, test } from 'node:test';
import { parseContact } from '@fyeka/domain/contact';
import { setOperator } from '../../../functions/features/accounts/setOperator.js';
import { callables, endpoints } from '../../../functions/registry.js';
import { createAccessFixture } from '../../support/access/fixture.js';
import {
  getPrivateValue,
  PRIVATE_VALUE_READERS,
} from '../../support/access/privateValueReaders.js';
import { assertRefused, countOutcomes } from '../../support/assertions.js';
import { buildValidInput, CALLABLE_TABLE } from './table/index.js';
import { listAllowedActors, OPERATOR, STORE_SELLER_OR_OPERATOR } from './table/policies.js';

const fixture = await createAccessFixture();
const { shop, accounts, owner, stranger, seller, operator, restoreDatabase } = fixture;

const callRow = (actor, { name, buildInput }) =>
  shop.call(accounts[actor], name, buildInput(fixture));

/** Makes the table's first call of `name`, with `changes` to its input. */
function callByName(actor, name, changes) {
  return shop.call(accounts[actor], name, { ...buildValidInput(name, fixture), ...changes });
}

function findLeakedValues(actor, reply) {
  const text = JSON.stringify(reply) + Buffer.from(reply.base64 ?? '', 'base64').toString();
  return Object.entries(PRIVATE_VALUE_READERS)
    .filter(
      ([name, readers]) =>
        !readers.includes(actor) && text.includes(getPrivateValue(fixture, name)),
    )
    .map(([name]) => name);
}

async function assertEveryCallRefused(actor, rows, reason) {
  const outcomes = await countOutcomes(rows.map((row) => callRow(actor, row)));
  assert.deepEqual(outcomes, { [reason]: rows.length });
}

test('every callable has a row in the access table', () => {
  const testedNames = new Set(CALLABLE_TABLE.map(({ name }) => name));
  assert.deepEqual([...testedNames].sort(), Object.keys(callables).sort());
});

test('docs/api.md lists every callable and endpoint', () => {
  const documentation = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const names = Object.keys({ ...callables, ...endpoints });
  assert.deepEqual(
    names.filter((name) => !documentation.includes(`\`${name}\``)),
    [],
  );
});

for (const row of CALLABLE_TABLE) {
  const { name, policy } = row;
  const refusals = Object.entries(policy.outcomes).filter(([, outcome]) => outcome !== 'ok');

  describe(`${name} is ${policy.description}`, () => {
    if (refusals.length > 0) {
      test(`it refuses ${refusals.map(([actor]) => actor).join(', ')}`, async () => {
        await Promise.all(
          refusals.map(([actor, reason]) => assertRefused(callRow(actor, row), reason)),
        );
      });
    }

    for (const actor of listAllowedActors(policy)) {
      test(`it answers ${actor}, without another person's private values`, async (context) => {
        context.after(restoreDatabase);
        assert.deepEqual(findLeakedValues(actor, await callRow(actor, row)), []);
      });
    }
  });
}

describe("another person's id inside an input", () => {
  afterEach(restoreDatabase);

  test("an order cannot use another shopper's completed slash", async () => {
    const { campaign, dealProduct } = fixture;
    await shop.cutCampaign(campaign, await shop.createShoppers(campaign.helpersNeeded - 1));
    const lines = [{ productId: dealProduct.id, slashId: campaign.id, qty: 1 }];
    const request = await shop.buildOrderRequest(owner, { lines });
    const strangerRequest = { ...request, addressId: stranger.addressId };
    await assertRefused(shop.call(stranger, 'placeOrder', strangerRequest), 'slashNotBuyable');
    await assert.doesNotReject(shop.call(owner, 'placeOrder', request));
  });

  test("a requestId does not reveal another shopper's order", async () => {
    const { orderId } = await callByName('owner', 'placeOrder');
    assert.deepEqual(await callByName('stranger', 'closeOrderRequest'), { orderId: null });
    assert.deepEqual(await callByName('owner', 'closeOrderRequest'), { orderId });
  });

  test("a shipment that includes another store's parcel ships nothing", async () => {
    const parcelIds = [fixture.confirmedParcelId, ...fixture.referredOrder.parcelIds];
    await assertRefused(callByName('seller', 'shipParcels', { parcelIds }), 'notFound');
    assert.deepEqual(await fixture.listChangedNames(), []);
  });

  test("a listing cannot show a buyer's return photo, however its URL is spelled", async () => {
    const mediaId = fixture.returnPhotoUrl.split('/').at(-1);
    for (const prefix of ['/media/', '/media/media/', '/media/./', '/media//']) {
      const images = [`${prefix}${mediaId}`];
      await assertRefused(callByName('seller', 'saveListing', { images }), 'photoNotAccepted');
    }
  });

  test('a hidden listing has no product page and cannot be reported', async () => {
    const { id } = fixture.hiddenProduct;
    await assertRefused(callByName('stranger', 'getProductPage', { productId: id }), 'notFound');
    await assertRefused(callByName('stranger', 'submitReport', { targetId: id }), 'notFound');
  });
});

// A call carries only the uid of its token, so these are the calls of a token issued earlier.
describe('with a token that is still valid', () => {
  const signedInRows = CALLABLE_TABLE.filter(({ policy }) => policy.outcomes.guest !== 'ok');
  const suspendStore = () => callByName('operator', 'reviewStore', { status: 'suspended' });
  afterEach(restoreDatabase);

  for (const actor of ['owner', 'seller', 'operator']) {
    test(`a blocked ${actor} is refused by every call that needs an account`, async () => {
      const input = { profileId: accounts[actor].id, blocked: true };
      await shop.call(await shop.createOperator(), 'blockAccount', input);
      await assertEveryCallRefused(actor, signedInRows, 'accountBlocked');
    });
  }

  test('a deleted account is refused by every call that needs an account', async () => {
    await shop.call(stranger, 'deleteAccount');
    await assertEveryCallRefused('stranger', signedInRows, 'signInRequired');
  });

  test("a demoted operator is refused by every operator's call", async () => {
    await setOperator(await shop.createContext(), parseContact(operator.phone), false);
    const rows = CALLABLE_TABLE.filter(({ policy }) =>
      [OPERATOR, STORE_SELLER_OR_OPERATOR].includes(policy),
    );
    await assertEveryCallRefused('operator', rows, 'forbidden');
  });

  test('a suspended store cannot sell', async () => {
    await suspendStore();
    await assertRefused(callByName('owner', 'placeOrder'), 'productUnavailable');
    await assertRefused(callByName('stranger', 'startSlash'), 'productUnavailable');
    await assertRefused(callByName('guest', 'getProductPage'), 'notFound');
  });

  test('a suspended store cannot request a payout', async () => {
    await suspendStore();
    await assertRefused(callByName('seller', 'requestPayout'), 'payoutStoreSuspended');
  });

  test('a payout requested before a suspension cannot be settled', async () => {
    const { id: payoutId } = await shop.requestPayout(seller);
    await suspendStore();
    await assertRefused(
      callByName('operator', 'settlePayout', { payoutId }),
      'payoutStoreSuspended',
    );
  });

  test('a suspended store still ships its open orders', async () => {
    await suspendStore();
    assert.equal((await callByName('seller', 'shipParcels')).shippedCount, 1);
  });
});
