import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseInput } from '../../../functions/core/schemas.js';
import { callables } from '../../../functions/registry.js';
import { createAccessFixture } from '../../support/access/fixture.js';
import { findWordingProblem } from '../../support/access/refusalTexts.js';
import { assertRefused } from '../../support/assertions.js';
import { EXPANDING_TEXT, listMutations } from './mutations.js';
import { buildValidInput, CALLABLE_TABLE } from './table/index.js';
import { listAllowedActors } from './table/policies.js';

// Every mutation goes through its schema. Of those that pass, this many per row run the handler.
const RUN_COUNT = Number(process.env.FYEKA_FUZZ_RUNS ?? 4);
const SEED = Number(process.env.FYEKA_FUZZ_SEED ?? 255);
const MAX_REFUSAL_LENGTH = 2000;
// The server also reports a failed commit as one of these.
const TRANSIENT_REASONS = ['busy', 'timeout'];

const fixture = await createAccessFixture();

function findRefusalProblem(error) {
  if (!error.details?.reason) return `internal error ${error.message.slice(0, 200)}`;
  if (TRANSIENT_REASONS.includes(error.details.reason)) return error.message;
  if (JSON.stringify(error.details).length > MAX_REFUSAL_LENGTH)
    return 'the refusal echoes the input';
  return findWordingProblem(error.details);
}

function findSchemaError(name, input) {
  try {
    parseInput(callables[name].schema, input);
    return null;
  } catch (error) {
    return error;
  }
}

async function findCallProblem(account, name, { input, isInvalid }) {
  try {
    await fixture.shop.call(account, name, input);
  } catch (error) {
    return findRefusalProblem(error);
  }
  await fixture.restoreDatabase();
  return isInvalid ? 'accepted' : null;
}

function sampleMutations(mutations) {
  const length = Math.min(RUN_COUNT, mutations.length);
  const subsets = fc.shuffledSubarray(mutations, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: SEED, numRuns: 1 })[0];
}

describe('malformed and oversized input gets a worded refusal, never an internal error', () => {
  for (const { name, policy, buildInput } of CALLABLE_TABLE) {
    test(name, async () => {
      const account = fixture.accounts[listAllowedActors(policy)[0]];
      const problems = [];
      const parsedMutations = [];
      for (const mutation of listMutations(buildInput(fixture))) {
        const error = findSchemaError(name, mutation.input);
        if (error) problems.push([mutation.label, findRefusalProblem(error)]);
        else parsedMutations.push(mutation);
      }

      const invalidMutations = parsedMutations.filter(({ isInvalid }) => isInvalid);
      const unusualMutations = parsedMutations.filter(({ isInvalid }) => !isInvalid);
      for (const mutation of [...invalidMutations, ...sampleMutations(unusualMutations)]) {
        problems.push([mutation.label, await findCallProblem(account, name, mutation)]);
      }

      assert.deepEqual(
        problems.filter(([, problem]) => problem),
        [],
      );
    });
  }
});

describe('text that Firestore cannot take as it is', () => {
  const callWith = (actor, name, changes) =>
    fixture.shop.call(fixture.accounts[actor], name, {
      ...buildValidInput(name, fixture),
      ...changes,
    });

  test('a voucher code that normalization expands is not found', async () => {
    const call = callWith('owner', 'checkVoucher', { voucherCode: EXPANDING_TEXT });
    await assertRefused(call, 'voucherNotFound');
  });

  test('an order search that normalization expands finds nothing', async () => {
    const { items } = await callWith('operator', 'findOrders', { text: EXPANDING_TEXT });
    assert.deepEqual(items, []);
  });

  test('a SKU that normalization expands is saved, and stays unique', async () => {
    await callWith('seller', 'saveListing', { sku: EXPANDING_TEXT });
    const call = callWith('seller', 'saveListing', { sku: EXPANDING_TEXT, title: 'Linen shirt' });
    await assertRefused(call, 'skuTaken');
  });

  test('an import whose requestId has a lone surrogate is saved', async () => {
    const { created } = await callWith('otherSeller', 'importListings', { requestId: 'a\uD83D' });
    assert.equal(created, 1);
  });
});
