import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';
import { GrpcStatus } from 'firebase-admin/firestore';
import { createRefusal } from '../../functions/core/refusal.js';
import { runTransaction } from '../../functions/core/transaction.js';
import { assertFields, countOutcomes } from '../support/assertions.js';
import { createTestShop } from '../support/shop.js';

const COUNTER_PATH = 'counters/contended';
const BUSY = { code: 'unavailable', details: { reason: 'busy' } };
const UNKNOWN_OUTCOME = { code: 'deadline-exceeded', details: { reason: 'timeout' } };

async function createCounterShop(config) {
  const shop = createTestShop({ config });
  const context = await shop.createContext();
  const options = { queueKeys: [COUNTER_PATH], canGroup: true };
  return {
    shop,
    context,
    runRequest: (work) => runTransaction({ ...context }, work, options),
    getCount: async () => (await shop.getDocument(COUNTER_PATH))?.count ?? 0,
  };
}

async function incrementCounter(transaction) {
  const count = ((await transaction.get(COUNTER_PATH))?.count ?? 0) + 1;
  transaction.set(COUNTER_PATH, { count });
  return count;
}

function createGrpcError(codeName, message = codeName) {
  return Object.assign(new Error(message), { code: GrpcStatus[codeName] });
}

/** Makes the next `times` transactions of `db` end in `error` instead of committing. */
function rejectCommits(db, error, times) {
  const runRealTransaction = db.runTransaction.bind(db);
  const runFailingTransaction = (work, options) =>
    runRealTransaction(async (transaction) => {
      await work(transaction);
      throw error;
    }, options);
  mock.method(db, 'runTransaction', runFailingTransaction, { times });
}

describe('queued requests', { concurrency: true }, () => {
  test('each see the writes of those before them', async () => {
    const { runRequest } = await createCounterShop();
    const counts = await Promise.all([1, 2, 3, 4].map(() => runRequest(incrementCounter)));
    assert.deepEqual(counts, [1, 2, 3, 4]);
  });

  test('keep none of the writes of one that is refused', async () => {
    const { runRequest, getCount } = await createCounterShop();
    async function incrementUpToThree(transaction) {
      if ((await incrementCounter(transaction)) > 3) throw createRefusal('soldOut');
    }
    const calls = Array.from({ length: 6 }, () => runRequest(incrementUpToThree));
    assert.deepEqual(await countOutcomes(calls), { ok: 3, soldOut: 3 });
    assert.equal(await getCount(), 3);
  });

  test('succeed beside one whose write Firestore rejects', async () => {
    const { runRequest, getCount } = await createCounterShop();
    const updateMissingDocument = (transaction) =>
      transaction.update('counters/none', { count: 1 });
    const works = [incrementCounter, incrementCounter, updateMissingDocument, incrementCounter];
    const results = await Promise.allSettled(works.map(runRequest));
    assert.equal(results[2].reason.code, GrpcStatus.NOT_FOUND);
    assert.equal(await getCount(), 3);
  });

  test('apply an increment once when a later one overwrites its field', async () => {
    const { runRequest, getCount } = await createCounterShop();
    const addTen = (transaction) => transaction.increment(COUNTER_PATH, { count: 10 });
    await Promise.all([incrementCounter, addTen, incrementCounter].map(runRequest));
    assert.equal(await getCount(), 12);
  });

  test('run each after-commit task once', async () => {
    const { runRequest } = await createCounterShop();
    const callProvider = mock.fn();
    function incrementAndNotify(transaction) {
      transaction.runAfterCommit(callProvider);
      return incrementCounter(transaction);
    }
    await Promise.all([1, 2, 3].map(() => runRequest(incrementAndNotify)));
    assert.equal(callProvider.mock.callCount(), 3);
  });

  test('are refused as unavailable after the queue timeout, and never run', async () => {
    const { context, runRequest } = await createCounterShop({ queueTimeoutMs: 1 });
    await context.queue.runExclusive([COUNTER_PATH], () =>
      assert.rejects(runRequest(incrementCounter), BUSY),
    );
    assert.equal(await runRequest(incrementCounter), 1);
  });
});

describe('contention', { concurrency: true }, () => {
  const contentionErrors = [
    ['ABORTED', 'Too much contention on these documents. Please try again.'],
    ['ABORTED', 'Transaction lock timeout.'],
    ['INVALID_ARGUMENT', 'The referenced transaction has expired or is no longer valid.'],
    ['INVALID_ARGUMENT', 'Transaction is invalid or closed.'],
    ['RESOURCE_EXHAUSTED', 'Quota exceeded.'],
  ];
  for (const [codeName, message] of contentionErrors) {
    test(`is unavailable after repeated ${codeName}: ${message}`, async () => {
      const { shop, runRequest } = await createCounterShop();
      rejectCommits(shop.db, createGrpcError(codeName, message));
      await assert.rejects(runRequest(incrementCounter), BUSY);
    });
  }

  test('that ends is retried and applied once', async () => {
    const { shop, runRequest, getCount } = await createCounterShop();
    rejectCommits(shop.db, createGrpcError('ABORTED'), 2);
    await runRequest(incrementCounter);
    assert.equal(await getCount(), 1);
  });

  test('to create a document is unavailable for the loser, with nothing changed', async () => {
    const { shop, runRequest, getCount } = await createCounterShop();
    await shop.db.doc('claims/one').set({ owner: 'winner' });
    const call = runRequest((transaction) => {
      transaction.create('claims/one', { owner: 'loser' });
      return incrementCounter(transaction);
    });
    await assert.rejects(call, BUSY);
    assert.equal(await getCount(), 0);
    assertFields(await shop.getDocument('claims/one'), { owner: 'winner' });
  });

  test('is not unavailable once the same request has committed a change', async () => {
    const { shop, context } = await createCounterShop();
    await runTransaction(context, incrementCounter);
    rejectCommits(shop.db, createGrpcError('ABORTED'));
    await assert.rejects(runTransaction(context, incrementCounter), UNKNOWN_OUTCOME);
  });
});

describe('a commit whose reply is lost', { concurrency: true }, () => {
  for (const codeName of ['DEADLINE_EXCEEDED', 'UNAVAILABLE']) {
    test(`with ${codeName} is reported as unknown and is not repeated`, async () => {
      const { shop, runRequest, getCount } = await createCounterShop();
      const runRealTransaction = shop.db.runTransaction.bind(shop.db);
      mock.method(shop.db, 'runTransaction', async (...parameters) => {
        await runRealTransaction(...parameters);
        throw createGrpcError(codeName);
      });
      await assert.rejects(runRequest(incrementCounter), UNKNOWN_OUTCOME);
      assert.equal(await getCount(), 1);
    });
  }
});
