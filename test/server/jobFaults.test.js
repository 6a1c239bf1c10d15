import assert from 'node:assert/strict';
import { before, mock, test } from 'node:test';
import { FieldValue, WriteBatch } from 'firebase-admin/firestore';
import { jobs } from '../../functions/registry.js';
import { createTestShop } from '../support/shop.js';
import { createDueWork } from './faults/dueWork.js';
import { copyShop, readShopState } from './faults/shopState.js';

const JOB_NAMES = Object.keys(jobs);

// For each job, a document that its query returns first and that lacks every other field.
const MALFORMED_DOCUMENTS = {
  auditBooks: ['ledger/0', { createdAt: 1 }],
  cancelUnpaidOrders: ['orders/0', { status: 'placed', paymentDeadline: 1 }],
  checkPendingPayments: ['payments/0', { nextCheckAt: 1 }],
  closeRejectedReturns: ['returns/0', { appealDeadline: 1 }],
  confirmCommissions: ['commissions/0', { status: 'pending', hasOpenReturn: false, confirmAt: 1 }],
  expireSlashCampaigns: ['slashCampaigns/0', { holdsUnit: true, expiresAt: 1 }],
  finishAccountDeletions: ['accountDeletions/0', {}],
  markRemainingCommissionsPaid: ['payouts/0', { hasUnmarkedCommissions: true }],
  pruneFlashWindows: ['flashSales/0', { hasWindow: true, endAt: 1 }],
  releaseSellerFunds: [
    'parcels/0',
    { fundsStatus: 'pending', openReturnCount: 0, returnDeadline: 1 },
  ],
  removeUnusedMedia: ['media/0', { usageCheckAt: 1, ownerId: 'not/an-id' }],
  renewSearchSnapshot: ['products/0', { active: true, changedAt: FieldValue.serverTimestamp() }],
  repeatDailyDeals: ['dealRepeats/0', { active: true, nextStartAt: 1 }],
  sendDailyOffers: ['profiles/0', { notifications: { marketing: true } }],
  writeDailySummaries: ['parcels/1', { status: 'delivered', confirmedAt: Date.UTC(2027, 2, 12) }],
};

let dueShop, firstRunResults, expectedState;

before(async () => {
  dueShop = createTestShop();
  await createDueWork(dueShop);
  const shop = await copyShop(dueShop);
  firstRunResults = await shop.runJobs();
  expectedState = await readShopState(shop);
});

async function assertStateOfOneRun(shop) {
  assert.deepEqual(await readShopState(shop), expectedState);
  await shop.assertAuditIsClean();
}

/** Runs a job of which only the first commit reaches Firestore, as if its process died then. */
async function runUntilFirstCommit(shop, jobName) {
  let commitCount = 0;
  function limitCommits(target, methodName) {
    const commit = target[methodName];
    return mock.method(target, methodName, async function commitOnce(...parameters) {
      commitCount += 1;
      if (commitCount > 1) throw new Error('Simulated process death.');
      return commit.apply(this, parameters);
    });
  }
  const spies = [
    limitCommits(shop.db, 'runTransaction'),
    limitCommits(WriteBatch.prototype, 'commit'),
  ];
  await Promise.allSettled([shop.runJob(jobName)]);
  for (const spy of spies) spy.mock.restore();
}

test('createDueWork gives every job in the registry at least two items', () => {
  const getItemCount = ({ processedCount, entryCount }) => processedCount ?? entryCount;
  const coveredNames = JOB_NAMES.filter((name) => getItemCount(firstRunResults[name]) >= 2);
  assert.deepEqual(coveredNames, JOB_NAMES);
});

test('every job, run on two instances at once, has the effect of one run', async () => {
  const shop = await copyShop(dueShop);
  const instances = [shop, shop.createInstance()];
  await instances[1].createContext();
  await Promise.all(
    JOB_NAMES.flatMap((name) => instances.map((instance) => instance.runJob(name))),
  );
  // An item that both instances gave up as busy is left to the next run.
  await shop.runJobs();
  await assertStateOfOneRun(shop);
});

test('every job that crashes after its first commit is completed by its next run', async () => {
  const shop = await copyShop(dueShop);
  for (const name of JOB_NAMES) await runUntilFirstCommit(shop, name);
  assert.notDeepEqual(await readShopState(shop), expectedState);
  await shop.runJobs();
  await assertStateOfOneRun(shop);
});

test('every job processes its other items when one is malformed', async () => {
  const shop = await copyShop(dueShop);
  const documents = JOB_NAMES.map((name) => MALFORMED_DOCUMENTS[name]);
  await Promise.all(documents.map(([path, data]) => shop.db.doc(path).set(data)));
  await shop.runJobs();
  await Promise.all(documents.map(([path]) => shop.db.doc(path).delete()));
  await assertStateOfOneRun(shop);
});
