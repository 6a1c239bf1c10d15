import { MAX_PHOTO_BYTES } from '@fyeka/domain/media';
import sharp from 'sharp';
import { createImage } from '../support/photos.js';
import { getButton, getInput } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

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

/** Noise compresses badly, so this photo needs more than one attempt to fit the limit. */
function createNoisyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  return sharp({ create: { width: 1200, height: 900, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

test('a declined applicant reads the reason and applies again', async ({ shop, openApp }) => {
  const [applicant, operator] = await Promise.all([shop.createShopper(), shop.createOperator()]);
  const application = { name: 'Duka', region: 'Dodoma', phone: applicant.phone };
  const { storeId } = await shop.call(applicant, 'applyForStore', application);
  const operatorPage = await openApp(operator, `/admin/store/${storeId}`);
  await getButton(operatorPage, 'Decline').click();
  await getInput(operatorPage, 'Reason').fill('Use your trading name.');
  await getButton(operatorPage, 'Decline application').click();
  await expect(operatorPage.getByText('Declined', { exact: true })).toBeVisible();

  const page = await openApp(applicant, '/open-store');
  await expect(page.getByText('Reason: Use your trading name.')).toBeVisible();
  await getInput(page, 'Store name').fill('Pwani Beauty');
  await getButton(page, 'Send application').click();

  await expect(page.getByText('We are checking your application')).toBeVisible();
});

test('a seller adds a large and a small photo, and makes the second the cover', async ({
  shop,
  openApp,
}) => {
  const seller = await shop.createSeller();
  const { id, title } = await shop.createProduct(seller, { images: [] });
  const page = await openApp(seller, `/seller/listing/${id}`);
  const largePhoto = await createNoisyPhoto();
  expect(largePhoto.length).toBeGreaterThan(MAX_PHOTO_BYTES.full);

  await addPhotos(page, [largePhoto, await createImage({ size: 64 })]);
  await getButton(page, 'Photo 2').click();
  await getButton(page, 'Make it the cover').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, title)).toBeVisible();
  const { images } = await shop.getDocument(`products/${id}`);
  expect(images).toHaveLength(2);
  const cover = await fetch(`${shop.urls.functions}${images[0]}`);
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
