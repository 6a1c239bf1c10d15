import { MAX_PHOTO_BYTES } from '@fyeka/domain/media';
import sharp from 'sharp';
import { createImage } from '../support/photos.js';
import { expect, test } from './support/fixtures.js';

const getButton = (scope, name) => scope.getByRole('button', { name });
const getInput = (scope, name) => scope.getByRole('textbox', { name });

async function selectOption(page, fieldLabel, optionLabel) {
  await getButton(page, fieldLabel).click();
  await page.getByRole('dialog').getByText(optionLabel, { exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function addPhotos(page, buffers) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

async function addTier(page, minQty, unitPrice) {
  await getButton(page, 'Add a wholesale price').click();
  await getInput(page, 'From quantity').last().fill(minQty);
  await getInput(page, 'Price each').last().fill(unitPrice);
}

/** Noise compresses badly, so this photo needs more than one attempt to fit the limit. */
function createNoisyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  return sharp({ create: { width: 1200, height: 900, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

test('a shopper applies for a store, is approved and lists a product with photos and tiers', async ({
  shop,
  openApp,
}) => {
  const [applicant, operator] = await Promise.all([shop.createShopper(), shop.createOperator()]);
  const page = await openApp(applicant, '/open-store');
  await getInput(page, 'Store name').fill('Pwani Beauty');
  await selectOption(page, 'Region', 'Dodoma');
  await getButton(page, 'Send application').click();
  await expect(page.getByText('We are checking your application')).toBeVisible();

  const operatorPage = await openApp(operator, '/admin/stores');
  await getButton(operatorPage, 'Pwani Beauty').click();
  await getButton(operatorPage, 'Approve store').click();

  await getButton(page, 'Go to my listings').click();
  await getButton(page, 'List your first product').click();
  const largePhoto = await createNoisyPhoto();
  expect(largePhoto.length).toBeGreaterThan(MAX_PHOTO_BYTES.full);
  await addPhotos(page, [largePhoto, await createImage({ size: 64 })]);
  await getInput(page, 'Title').fill('Coconut body lotion');
  await selectOption(page, 'Category', 'Health & Beauty');
  await getInput(page, 'Retail price').fill('5,000/=');
  await addTier(page, '10', '4000');
  await addTier(page, '48', '3600');
  await getInput(page, 'In stock').fill('640');
  await getButton(page, 'Photo 2').click();
  await getButton(page, 'Make it the cover').click();
  await getButton(page, 'Publish listing').click();

  await expect(getButton(page, 'Coconut body lotion')).toContainText('640 in stock');
  const [product] = await shop.listDocuments('products');
  expect(product).toMatchObject({
    retailPrice: 5000,
    wholesaleTiers: [
      { minQty: 10, unitPrice: 4000 },
      { minQty: 48, unitPrice: 3600 },
    ],
  });
  expect(product.images).toHaveLength(2);
  const cover = await fetch(`${shop.urls.functions}${product.images[0]}`);
  expect(await sharp(await cover.arrayBuffer()).metadata()).toMatchObject({ width: 64 });
});

test('a seller finds a listing by SKU, restocks a variant and adds another', async ({
  shop,
  openApp,
}) => {
  const seller = await shop.createSeller();
  const variants = [{ name: 'Ruby', stock: 2 }];
  const { id } = await shop.createProduct(seller, { title: 'Lipstick', sku: 'PB-7', variants });
  await shop.createProduct(seller, { title: 'Soap' });
  const page = await openApp(seller, '/seller/listings');
  await expect(getButton(page, 'Soap')).toBeVisible();

  await page.getByRole('searchbox').fill('pb7');
  await expect(getButton(page, 'Soap')).toBeHidden();
  await getButton(page, 'Change stock').click();
  await getInput(page, 'Ruby').fill('10');
  await getButton(page, 'Add to stock').click();
  await getButton(page, /Lipstick.*12 in stock/).click();

  await getButton(page, 'Add a variant').click();
  await getInput(page, 'Size or colour').last().fill('Plum');
  await getInput(page, 'In stock').fill('3');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Lipstick')).toContainText('15 in stock');
  expect((await shop.getDocument(`products/${id}`)).variants).toMatchObject([
    { name: 'Ruby', stock: 12 },
    { name: 'Plum', stock: 3 },
  ]);
});

test('the operator hides a listing, and its seller sees why but cannot show it', async ({
  shop,
  openApp,
}) => {
  const [seller, operator] = await Promise.all([shop.createSeller(), shop.createOperator()]);
  await shop.createProduct(seller);
  const operatorPage = await openApp(operator, `/admin/store/${seller.storeId}`);
  await getButton(operatorPage, 'Hide').click();
  await getInput(operatorPage, 'Reason').fill('Counterfeit');
  await getButton(operatorPage, 'Hide listing').click();
  await expect(getButton(operatorPage, 'Allow again')).toBeVisible();

  const page = await openApp(seller, '/seller/listings?filter=hidden');
  await expect(page.getByText('Reason: Counterfeit')).toBeVisible();
  await expect(getButton(page, /^Show$/)).toBeHidden();
});
