// By key of `demo.products`. The last is listed first.
const RULES = {
  lotion: { floorPrice: 2000, helpersNeeded: 4, quota: 100 },
  teddyBear: { floorPrice: 13_000, helpersNeeded: 2, quota: 20 },
  dress: { floorPrice: 26_000, helpersNeeded: 3, quota: 20 },
  television: { floorPrice: 218_000, helpersNeeded: 10, quota: 5 },
  sufuria: { floorPrice: 33_000, helpersNeeded: 3, quota: 30 },
  phone: { floorPrice: 60_000, helpersNeeded: 4, quota: 25 },
};

const CAMPAIGNS = [
  {
    owner: 'shopper1',
    product: 'phone',
    hoursAgo: 17,
    cutHoursAgo: { shopper4: 16, earner: 2, shopper2: 0.2 },
  },
  {
    owner: 'shopper1',
    product: 'sufuria',
    hoursAgo: 30,
    cutHoursAgo: { shopper3: 28, shopper5: 20, shopper6: 5 },
  },
  {
    owner: 'shopper2',
    product: 'television',
    hoursAgo: 4,
    cutHoursAgo: { shopper5: 3, shopper6: 1 },
  },
];

async function createDemoCampaign(demo, { owner, product, hoursAgo, cutHoursAgo }) {
  const { accounts, products } = demo;
  const campaign = await demo.runInPast({ hours: hoursAgo }, () =>
    demo.createCampaign(accounts[owner], products[product]),
  );
  for (const [helper, hours] of Object.entries(cutHoursAgo)) {
    await demo.runInPast({ hours }, () => demo.cutCampaign(campaign, [accounts[helper]]));
  }
}

export async function seedDemoData(demo) {
  await demo.runInPast({ days: 3 }, async () => {
    for (const [key, rule] of Object.entries(RULES)) {
      await demo.createSlashRule(demo.products[key], { ...rule, operator: demo.accounts.operator });
    }
  });
  for (const campaign of CAMPAIGNS) await createDemoCampaign(demo, campaign);
}
