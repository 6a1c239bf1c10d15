import assert from 'node:assert/strict';

/** Returns a new shopper who has joined the earning programme. */
export async function createEarner(shop, options) {
  const shopper = await shop.createShopper({ name: 'Zawadi Mollel', ...options });
  return { ...shopper, ...(await shop.call(shopper, 'joinEarningProgramme')) };
}

/** Requests a payout as `account`, and returns it. */
export async function requestPayout(shop, account, fields) {
  const { payoutId } = await shop.call(account, 'requestPayout', fields);
  return shop.getDocument(`payouts/${payoutId}`);
}

/** Settles a payout as `operator`, by default a new one, and returns the payout. */
export async function settlePayout(shop, { id }, { operator, receipt = 'QGH7K2LM91' } = {}) {
  const input = { payoutId: id, receipt };
  await shop.call(operator ?? (await shop.createOperator()), 'settlePayout', input);
  return shop.getDocument(`payouts/${id}`);
}

export async function assertAuditIsClean(shop) {
  const { findings } = await shop.runJob('auditBooks');
  assert.deepEqual(findings, []);
}
