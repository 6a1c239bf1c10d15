import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getButton, getInput, selectOption } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { signUp } from './support/signIn.js';

const OPERATOR = { contact: '0754 000 001', name: 'Neema Mushi' };
const SELLER = { contact: '0754 000 002', name: 'Salma Said' };
const SHOPPER = { contact: '0754 000 003', name: 'Asha Juma' };
const FRIENDS = ['Baraka', 'Imani', 'Rehema', 'Zawadi'].map((name, index) => ({
  contact: `0754 000 10${index}`,
  name,
}));
const STORE_NAME = 'Pwani Beauty';
const PRODUCT_TITLE = 'Coconut body lotion';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openOperatorConsole({ shop, openApp }) {
  const page = await openApp(null, '/admin/queues');
  await getButton(page, 'Sign in').click();
  await signUp(page, shop, OPERATOR);
  await expect(page.getByText('This is for operators')).toBeVisible();
  await promisify(execFile)(process.execPath, ['scripts/grant-admin.js', OPERATOR.contact]);
  return page;
}

async function applyForStore({ shop, openApp }) {
  const page = await openApp(null, '/open-store');
  await getButton(page, 'Sign in').click();
  await signUp(page, shop, SELLER);
  await getInput(page, 'Store name').fill(STORE_NAME);
  await selectOption(page, 'Region', 'Arusha');
  await getButton(page, 'Send application').click();
  await expect(page.getByText('We are checking your application')).toBeVisible();
  return page;
}

async function approveStore(page) {
  await getButton(page, /Store applications/).click();
  await getButton(page, STORE_NAME).click();
  await getButton(page, 'Approve store').click();
  await expect(getButton(page, 'Suspend store')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function listProduct(page) {
  await getButton(page, 'Go to my listings').click();
  await getButton(page, 'List your first product').click();
  await getInput(page, 'Title').fill(PRODUCT_TITLE);
  await selectOption(page, 'Category', 'Health & Beauty');
  await getInput(page, 'Retail price').fill('5,000/=');
  await getButton(page, 'Add a wholesale price').click();
  await getInput(page, 'From quantity').fill('10');
  await getInput(page, 'Price each').fill('4000');
  await getInput(page, 'In stock').fill('640');
  await getButton(page, 'Publish listing').click();
  await expect(getButton(page, PRODUCT_TITLE)).toContainText('640 in stock');
}

async function checkOutAsNewShopper({ shop, openApp }) {
  const page = await openApp(null, '/');
  await getButton(page, PRODUCT_TITLE).click();
  await getInput(page, `Quantity of ${PRODUCT_TITLE}`).fill('10');
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Cart, 1').click();
  await getButton(page, 'Checkout · TSh 40,000').click();
  await signUp(page, shop, SHOPPER);
  await getButton(page, 'Add a delivery address').click();
  await selectOption(page, 'Region', 'Arusha');
  await selectOption(page, 'District', 'Karatu');
  await getInput(page, 'Ward, street and landmark').fill('Sokoni Street');
  await getButton(page, 'Save address').click();
  return page;
}

/** Places the order at `total`, and has the payment service report success from the dev desk. */
async function payByMobileMoney({ shop, openApp }, page, total) {
  await page.getByRole('radio', { name: 'Mobile money' }).click();
  await getButton(page, `Place order · ${total}`).click();
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await getButton(await openApp(null, shop.urls.desk), 'Succeed').click();
  await expect(page.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();
}

async function saveSlashRule(page) {
  await openTab(page, 'Deals');
  await openTab(page, 'Slash rules');
  await getButton(page, 'New slash rule').click();
  await getButton(page, 'Product').click();
  await getButton(page, PRODUCT_TITLE).click();
  await getInput(page, 'Floor price').fill('3k');
  await getInput(page, 'Quota of units').fill('10');
  await expect(page.getByText('TSh 20,000')).toBeVisible();
  await getButton(page, 'Save rule').click();
  await expect(page.getByText('TSh 5,000 to TSh 3,000')).toBeVisible();
}

/** Returns the link that the shopper shares. */
async function startSlash(page) {
  await getButton(page, 'Keep shopping').click();
  await getButton(page, PRODUCT_TITLE).first().click();
  await getButton(page, 'Start slash').click();
  await getButton(page, 'Invite friends').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => window.navigator.clipboard.readText());
}

async function slashAsNewFriend({ shop, openApp }, link, friend) {
  const page = await openApp(null, link);
  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await getButton(page, 'Slash TSh 500').click();
  await signUp(page, shop, friend);
  await expect(page.getByText('You cut TSh 500')).toBeVisible();
  await page.close();
}

test('an empty shop makes its first wholesale and slashed sales through the screens alone', async ({
  shop,
  openApp,
}) => {
  test.slow();
  const fixtures = { shop, openApp };

  const sellerPage = await applyForStore(fixtures);
  const operatorPage = await openOperatorConsole(fixtures);
  await approveStore(operatorPage);
  await listProduct(sellerPage);

  const shopperPage = await checkOutAsNewShopper(fixtures);
  await payByMobileMoney(fixtures, shopperPage, 'TSh 43,000');

  await saveSlashRule(operatorPage);
  const link = await startSlash(shopperPage);
  for (const friend of FRIENDS) await slashAsNewFriend(fixtures, link, friend);
  await getButton(shopperPage, 'Buy at slashed price · TSh 3,000').click();
  await payByMobileMoney(fixtures, shopperPage, 'TSh 6,000');

  await openTab(sellerPage, 'Orders');
  await expect(getButton(sellerPage, `10 × ${PRODUCT_TITLE}`)).toBeVisible();
  await expect(getButton(sellerPage, `1 × ${PRODUCT_TITLE}`)).toBeVisible();
});
