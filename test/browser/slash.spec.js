import { formatCode } from '@fyeka/domain/text';
import { getButton } from './support/controls.js';
import { expect, test as base } from './support/fixtures.js';
import { goOffline } from './support/network.js';
import { signUp } from './support/signIn.js';

const test = base.extend({
  product: async ({ shop }, use) => {
    const fields = { title: 'Twiga T5 phone', categoryId: 'electronics', retailPrice: 100_000 };
    await use(await shop.createProduct(await shop.createSeller(), fields));
  },
  owner: async ({ shop }, use) => use(await shop.createShopper({ name: 'Asha Juma' })),
  /** Starts at 100,000, with a floor of 60,000 and 4 helpers needed. */
  campaign: async ({ shop, owner, product }, use) => use(await shop.createCampaign(owner, product)),
});

const getSlashButton = (page) => getButton(page, 'Slash TSh 10,000');
const getExactText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test("acceptance 4: the first friend's cut makes the price 90,000, live for the owner", async ({
  shop,
  openApp,
  owner,
  campaign,
}) => {
  const path = `/slash/${campaign.id}`;
  const helper = await shop.createShopper();
  const [ownerPage, helperPage] = await Promise.all([openApp(owner, path), openApp(helper, path)]);
  await expect(getExactText(ownerPage, 'TSh 100,000')).toBeVisible();

  await getSlashButton(helperPage).click();

  await expect(helperPage.getByText('You cut TSh 10,000')).toBeVisible();
  await expect(getExactText(helperPage, 'TSh 90,000')).toBeVisible();
  await expect(getExactText(ownerPage, 'TSh 90,000')).toBeVisible();
});

test('acceptance 5: the same friend sees "Already slashed" and an unchanged price', async ({
  shop,
  openApp,
  campaign,
}) => {
  const helper = await shop.createShopper();
  await shop.cutCampaign(campaign, [helper]);

  const page = await openApp(helper, `/slash/${campaign.code}`);

  await expect(page.getByText('Already slashed')).toBeVisible();
  await expect(getExactText(page, 'TSh 90,000')).toBeVisible();
  await expect(getSlashButton(page)).toBeHidden();
});

test('acceptance 6: the fourth cut completes the campaign and the owner buys at 60,000', async ({
  shop,
  openApp,
  owner,
  campaign,
}) => {
  const [lastHelper, ...helpers] = await shop.createShoppers(4);
  await shop.cutCampaign(campaign, helpers);
  const page = await openApp(owner, `/slash/${campaign.id}`);
  await expect(page.getByText('1 more friend to go')).toBeVisible();

  expect(await shop.cutCampaign(campaign, [lastHelper])).toMatchObject({ status: 'completed' });
  await getButton(page, 'Buy at slashed price · TSh 60,000').click();
  await page.getByRole('radio', { name: 'Cash on delivery' }).click();
  await getButton(page, 'Place order · TSh 63,000').click();

  await expect
    .poll(() => shop.listDocuments('orders'))
    .toMatchObject([{ subtotal: 60_000, status: 'confirmed' }]);
});

test("a guest opens an earner's link, signs up and cuts the price", async ({
  shop,
  openApp,
  owner,
  campaign,
}) => {
  await shop.db.doc(`profiles/${owner.id}`).update({ roles: ['shopper', 'earner'] });
  const page = await openApp(
    null,
    `${shop.urls.functions}/link/slash/${campaign.id}?ref=${owner.referralCode}`,
  );

  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await getSlashButton(page).click();
  await signUp(page, shop, { contact: '0712 345 678', name: 'Zawadi Kimaro' });

  await expect(page.getByText('You cut TSh 10,000')).toBeVisible();
  expect(await shop.listDocuments('profiles', { referredBy: owner.id })).toHaveLength(1);
});

test('an e-mail account types a code, adds a phone and cuts the price', async ({
  shop,
  openApp,
  campaign,
}) => {
  const page = await openApp(await shop.createShopper({ contact: 'imani@example.com' }), '/slash');

  await page.getByLabel('Slash code').fill(formatCode(campaign.code).toLowerCase());
  await getButton(page, 'Find slash').click();
  await getSlashButton(page).click();
  await page.getByLabel('Phone number').fill('0712 345 678');
  await getButton(page, 'Send code').click();
  await page.getByLabel('One-time code').waitFor();
  await page.getByLabel('One-time code').fill(await shop.readLatestCode('0712 345 678'));

  await expect(page.getByText('You cut TSh 10,000')).toBeVisible();
});

test('slashing is disabled offline', async ({ openApp, campaign }) => {
  const page = await openApp(null, `/slash/${campaign.id}`);
  await page.getByText('The next friend cuts').waitFor();

  await goOffline(page);

  await expect(page.getByText('Connect to the internet to slash.')).toBeVisible();
  await expect(getSlashButton(page)).toBeDisabled();
});

test('a shopper is asked which variant to slash', async ({ shop, openApp, owner }) => {
  const variants = [
    { name: 'Small', stock: 2 },
    { name: 'Large', stock: 2 },
  ];
  const dress = await shop.createProduct(await shop.createSeller(), { variants });
  await shop.createSlashRule(dress);
  const page = await openApp(owner, `/product/${dress.id}`);

  await getButton(page, 'Start slash').click();
  await page.getByRole('dialog').getByText('Large').click();

  await expect
    .poll(() => shop.listDocuments('slashCampaigns'))
    .toMatchObject([{ variantName: 'Large' }]);
});
