import { SIGN_IN_MAX_FAILURES } from '@fyeka/domain/limits';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { restartOffline } from './support/network.js';
import { signUp } from './support/signIn.js';

const TYPED_PHONE = '0712 345 678';
const STORED_PHONE = '+255712345678';

function readStoredText(page) {
  return page.evaluate(() => JSON.stringify(window.localStorage));
}

async function requestCode(page, shop) {
  await page.getByRole('textbox', { name: 'Phone number' }).fill(TYPED_PHONE);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('One-time code')).toBeFocused();
  const code = await shop.readLatestCode(TYPED_PHONE);
  return { code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('a wrong code is refused and the right one can be typed over it', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(null, '/sign-in');
  const { code, wrongCode } = await requestCode(page, shop);

  await page.keyboard.type(wrongCode);
  await expect(page.getByText('That code is wrong. Tries left: 4.')).toBeVisible();
  await page.keyboard.type(code);
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('five wrong codes show the lock and its length', async ({ shop, openApp }) => {
  const page = await openApp(null, '/sign-in');
  const { wrongCode } = await requestCode(page, shop);

  for (let attemptsLeft = SIGN_IN_MAX_FAILURES - 1; attemptsLeft > 0; attemptsLeft -= 1) {
    await page.keyboard.type(wrongCode);
    await expect(page.getByText(`Tries left: ${attemptsLeft}.`)).toBeVisible();
  }
  await page.keyboard.type(wrongCode);
  await expect(page.getByText('Too many wrong codes. Try again in 10 min.')).toBeVisible();
});

test("a link's referral code survives a restart before sign-up", async ({ shop, openApp }) => {
  const earner = await shop.createShopper();
  await shop.db.doc(`profiles/${earner.id}`).update({ roles: ['shopper', 'earner'] });
  const page = await openApp(null, `/profile?ref=${earner.referralCode}`);
  await expect(page.getByText('Welcome to Fyeka')).toBeVisible();

  await page.goto('/sign-in');
  await signUp(page, shop, { contact: TYPED_PHONE, name: 'Asha Juma' });

  const [profile] = await shop.listDocuments('profiles', { phone: STORED_PHONE });
  expect(profile.referredBy).toBe(earner.id);
});

test('sign-in survives a restart, also without a connection', async ({ shop, openApp }) => {
  const page = await openApp(null, '/sign-in');
  await signUp(page, shop, { contact: TYPED_PHONE, name: 'Asha Juma' });

  await restartOffline(page, shop, '/profile');

  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Asha Juma' })).toBeVisible();
});

test('an e-mail account adds a phone number, with a restart before the code', async ({
  shop,
  openApp,
}) => {
  const shopper = await shop.createShopper({ contact: 'asha@example.com' });
  const page = await openApp(shopper, '/profile');

  await getButton(page, 'Add a phone number').click();
  const { code } = await requestCode(page, shop);
  await page.reload();
  await page.getByLabel('One-time code').fill(code);

  await expect(page.getByText(TYPED_PHONE, { exact: true })).toBeVisible();
  expect((await shop.getDocument(`profiles/${shopper.id}`)).phone).toBe(STORED_PHONE);
});

test('an edited name shows on Profile', async ({ shop, openApp }) => {
  const page = await openApp(await shop.createShopper(), '/profile');

  await getButton(page, 'Edit name').click();
  await page.getByLabel('Your name').fill('Neema Lyimo');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Neema Lyimo' })).toBeVisible();
});

test('the chosen language is kept on the phone and in the profile', async ({ shop, openApp }) => {
  const shopper = await shop.createShopper();
  const page = await openApp(shopper, '/profile');

  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: 'Kiswahili' }).click();

  await expect
    .poll(() => shop.getDocument(`profiles/${shopper.id}`))
    .toMatchObject({ language: 'sw' });
  await page.reload();
  await expect(getButton(page, 'Oda zangu')).toBeVisible();
});

test('signing out leaves nothing of the account on the phone', async ({ shop, openApp }) => {
  const shopper = await shop.createShopper({ name: 'Asha Juma', contact: TYPED_PHONE });
  const privateData = new RegExp(`${shopper.id}|Asha|712345678`);
  const page = await openApp(shopper, '/profile');
  await expect.poll(() => readStoredText(page)).toContain('Asha Juma');

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(page.getByText('Welcome to Fyeka')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toMatch(privateData);
});
