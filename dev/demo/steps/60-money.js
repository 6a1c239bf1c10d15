import { generateCode } from '../../../functions/core/ids.js';

const RECEIPT_LENGTH = 10;

const EXTRA_SALES = [
  { daysAgo: 62, buyer: 'shopper2', product: 'phone', qty: 4, paymentMethod: 'mobile' },
  { daysAgo: 51, buyer: 'shopper4', product: 'lotion', qty: 30, paymentMethod: 'mobile' },
  // The fee on this sale is charged after its store's last payout, which leaves a debt.
  { daysAgo: 9, buyer: 'shopper5', product: 'handbag', qty: 8, paymentMethod: 'cod' },
];

/** Each day runs the money jobs, then a payout per account key, which ends in the given status. */
const MONEY_HISTORY = [
  { daysAgo: 54, payouts: { earner: 'paid', seller1: 'paid' } },
  { daysAgo: 43, payouts: { seller2: 'failed' } },
  { daysAgo: 30, payouts: { seller2: 'paid' } },
  { daysAgo: 5, payouts: {} },
  { daysAgo: 3, payouts: { seller4: 'paid', seller6: 'requested' } },
  { daysAgo: 1, payouts: { seller3: 'requested' } },
];

async function runPayout(demo, account, status) {
  const { operator } = demo.accounts;
  const payout = await demo.requestPayout(account);
  if (status === 'paid') {
    await demo.settlePayout(payout, { operator, receipt: generateCode(RECEIPT_LENGTH) });
  } else if (status === 'failed') {
    const note = 'The number is not registered for mobile money.';
    await demo.call(operator, 'failPayout', { payoutId: payout.id, note });
  }
}

export async function seedDemoData(demo) {
  const { accounts, products } = demo;
  for (const { daysAgo, buyer, product, qty, paymentMethod } of EXTRA_SALES) {
    const lines = [{ productId: products[product].id, qty }];
    await demo.runInPast({ days: daysAgo }, () =>
      demo.createDeliveredOrder(accounts[buyer], { lines, paymentMethod }),
    );
  }

  for (const { daysAgo, payouts } of MONEY_HISTORY) {
    await demo.runInPast({ days: daysAgo }, async () => {
      await Promise.all([demo.runJob('confirmCommissions'), demo.runJob('releaseSellerFunds')]);
      await Promise.all(
        Object.entries(payouts).map(([key, status]) => runPayout(demo, accounts[key], status)),
      );
    });
  }
  await demo.assertAuditIsClean();
}
