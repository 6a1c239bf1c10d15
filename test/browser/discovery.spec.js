import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { restartOffline } from './support/network.js';
import { signUp } from './support/signIn.js';

/** The offline cache is written at most once a second. */
function waitUntilCached(page, text) {
  return page.waitForFunction(
    (expectedText) => window.localStorage.getItem('fyeka.queries')?.includes(expectedText),
    text,
  );
}

test('acceptance 1: signing up in an empty shop shows an empty feed with category tiles', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(null, '/sign-in');
  await signUp(page, shop, { contact: '0712 345 678', name: 'Asha Juma' });

  await expect(page.getByRole('heading', { name: 'Picked for you' })).toBeVisible();
  await expect(page.getByText('No recommendations yet')).toBeVisible();
  const tiles = page.getByRole('group', { name: 'Categories' }).getByRole('button');
  await expect(tiles).toHaveText([
    'Electronics',
    'Fashion',
    'Health & Beauty',
    'Kitchen & Dining',
    'Baby',
  ]);
  expect(await shop.listDocuments('profiles')).toMatchObject([
    { phone: '+255712345678', name: 'Asha Juma', roles: ['shopper'] },
  ]);
});

test('choosing an interest fills the feed and gives the reason', async ({ shop, openApp }) => {
  await shop.createProduct(await shop.createSeller(), { title: 'Teddy bear', categoryId: 'baby' });
  const page = await openApp(await shop.createShopper(), '/');
  await page.getByRole('checkbox', { name: 'Baby' }).click();
  await expect(getButton(page, /Teddy bear.*You like Baby/)).toBeVisible();
});

test('a Swahili search finds English titles and narrows by filters', async ({ shop, openApp }) => {
  const seller = await shop.createSeller();
  const wholesaleTiers = [{ minQty: 10, unitPrice: 15_000 }];
  const listings = [
    { title: 'Running shoes', categoryId: 'fashion', retailPrice: 45_000 },
    { title: 'School shoes', categoryId: 'fashion', retailPrice: 18_000, wholesaleTiers },
    { title: 'Knitted shoes', categoryId: 'baby', retailPrice: 6000 },
    { title: 'Cotton dress', categoryId: 'fashion', retailPrice: 12_000 },
  ];
  await Promise.all(listings.map((listing) => shop.createProduct(seller, listing)));
  const page = await openApp(null, '/', { language: 'sw', width: 320 });

  await getButton(page, 'Tafuta simu, vitenge, sufuria…').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('viatu');
  await expect(page.getByText('Bidhaa 3', { exact: true })).toBeVisible();

  await getButton(page, 'Vichujio').click();
  await page.getByRole('radio', { name: 'Mitindo' }).click();
  await page.getByLabel('Bei ya juu').fill('20k');
  await getButton(page, 'Onyesha').click();
  await expect(getButton(page, /shoes/)).toHaveText([/School shoes.*TSh 18,000/]);

  await getButton(page, 'Vichujio (2)').click();
  await page.getByRole('radio', { name: '4 au zaidi' }).click();
  await getButton(page, 'Onyesha').click();
  await expect(page.getByText('Hakuna bidhaa zinazolingana')).toBeVisible();
  await getButton(page, 'Ondoa vichujio').click();
  await expect(getButton(page, /shoes/)).toHaveCount(3);
});

test('Home and a visited category show from the cache after a restart offline', async ({
  shop,
  openApp,
}) => {
  await shop.createProduct(await shop.createSeller(), { title: 'Teddy bear', categoryId: 'baby' });
  const page = await openApp(await shop.createShopper(), '/');
  await getButton(page, 'Baby').click();
  await waitUntilCached(page, '"total":1');

  await restartOffline(page, shop, '/');
  await expect(page.getByText('No connection. Showing saved content.')).toBeVisible();
  await expect(getButton(page, /Teddy bear/)).toBeVisible();
  await getButton(page, 'Baby').click();
  await expect(page.getByText('1 product', { exact: true })).toBeVisible();
  await expect(getButton(page, /Teddy bear/)).toBeVisible();
});

test('a saved product is listed until it is removed', async ({ shop, openApp }) => {
  const product = await shop.createProduct(await shop.createSeller(), { title: 'Teddy bear' });
  const shopper = await shop.createShopper();
  const page = await openApp(shopper, `/product/${product.id}`);
  await getButton(page, 'Save for later').click();
  await expect.poll(() => shop.listDocuments(`profiles/${shopper.id}/savedItems`)).toHaveLength(1);

  await page.goto('/saved');
  await getButton(page, 'Remove: Teddy bear').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
