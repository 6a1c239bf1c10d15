import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPhotoQuota, MAX_PHOTO_BYTES, MAX_UPLOADS_PER_HOUR } from '@fyeka/domain/media';
import { DAY_MS } from '@fyeka/domain/time';
import sharp from 'sharp';
import { assertRefused } from '../support/assertions.js';
import { createImage, uploadPhoto } from '../support/photos.js';
import { createTestShop } from '../support/shop.js';

const shop = createTestShop();
const [seller, shopper] = await Promise.all([shop.createSeller(), shop.createShopper()]);

const fetchStatus = async (url) => (await shop.fetchEndpoint(url, { method: 'HEAD' })).status;

async function fetchWidth(url) {
  const response = await shop.fetchEndpoint(url);
  return (await sharp(await response.arrayBuffer()).metadata()).width;
}

async function createPaddedImage(byteCount) {
  return Buffer.concat([await createImage()], byteCount).toString('base64');
}

async function runCleanupAfter(dayCount) {
  shop.clock.advanceTime(dayCount * DAY_MS);
  await shop.runJob('removeUnusedMedia');
}

test('a photo is served in both sizes', async () => {
  const url = await uploadPhoto(shop, seller);
  assert.equal(await fetchWidth(url), 32);
  assert.equal(await fetchWidth(`${url}/thumbnail`), 16);
});

test('a listing photo is immutable and is not sniffed', async () => {
  const { headers } = await shop.fetchEndpoint(await uploadPhoto(shop, seller));
  assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test('a return photo is never cached publicly', async () => {
  const url = await uploadPhoto(shop, shopper, { purpose: 'return' });
  for (const path of [url, `${url}/thumbnail`]) {
    assert.match((await shop.fetchEndpoint(path)).headers.get('cache-control'), /^private,/);
  }
});

test('an unknown or malformed address is an uncached 404', async () => {
  for (const path of [`/media/${'a'.repeat(20)}`, '/media/a%2Fb', '/media']) {
    const response = await shop.fetchEndpoint(path);
    assert.equal(response.status, 404);
    assert.equal(response.headers.get('cache-control'), 'no-store');
  }
});

test('the content type comes from the bytes', async () => {
  for (const format of ['jpeg', 'png', 'webp']) {
    const full = (await createImage({ format })).toString('base64');
    const { headers } = await shop.fetchEndpoint(await uploadPhoto(shop, seller, { full }));
    assert.equal(headers.get('content-type'), `image/${format}`);
  }
});

test('a file that is not a photo is refused', async () => {
  const full = btoa('<svg xmlns="http://www.w3.org/2000/svg"/>');
  await assertRefused(uploadPhoto(shop, seller, { full }), 'photoUnreadable');
  await assertRefused(uploadPhoto(shop, seller, { thumbnail: '' }), 'photoUnreadable');
});

test('each size is accepted up to its byte limit', async () => {
  for (const [size, maxBytes] of Object.entries(MAX_PHOTO_BYTES)) {
    await uploadPhoto(shop, seller, { [size]: await createPaddedImage(maxBytes) });
    const oversizedImage = await createPaddedImage(maxBytes + 1);
    await assertRefused(uploadPhoto(shop, seller, { [size]: oversizedImage }), 'photoTooLarge');
  }
});

test('only a seller uploads public photos', async () => {
  await assertRefused(uploadPhoto(shop, shopper), 'forbidden');
});

test('a full quota refuses uploads until a photo is removed', async () => {
  const account = await shop.createShopper();
  const limit = getPhotoQuota(account);
  await shop.db.doc(`mediaUsage/${account.id}`).set({ photoCount: limit - 1 });
  const uploadReturnPhoto = () => uploadPhoto(shop, account, { purpose: 'return' });

  const url = await uploadReturnPhoto();
  await assertRefused(uploadReturnPhoto(), 'photoQuotaReached', { limit });
  await shop.call(account, 'removeMedia', { url });
  await assert.doesNotReject(uploadReturnPhoto());
});

test('uploads are limited per hour', async () => {
  const emptyShop = createTestShop();
  const account = await emptyShop.createShopper();
  await uploadPhoto(emptyShop, account, { purpose: 'return' });
  const [counter] = await emptyShop.listDocuments('rateLimits');
  await emptyShop.db.doc(`rateLimits/${counter.id}`).update({ useCount: MAX_UPLOADS_PER_HOUR });

  await assertRefused(uploadPhoto(emptyShop, account, { purpose: 'return' }), 'rateLimited');
});

test('removing an unused photo deletes both sizes', async () => {
  const url = await uploadPhoto(shop, seller);
  await shop.call(seller, 'removeMedia', { url });
  assert.equal(await fetchStatus(url), 404);
  assert.equal(await fetchStatus(`${url}/thumbnail`), 404);
});

test('only its owner removes a photo', async () => {
  const url = await uploadPhoto(shop, seller);
  await assertRefused(shop.call(shopper, 'removeMedia', { url }), 'notFound');
});

test('a photo that a listing shows is not removed', async () => {
  const url = await uploadPhoto(shop, seller);
  await shop.createProduct(seller, { images: [url] });
  await shop.call(seller, 'removeMedia', { url });
  assert.equal(await fetchWidth(url), 32);
});

test("an order's picture outlives the listing as a thumbnail", async () => {
  const product = await shop.createProduct(seller, { images: [await uploadPhoto(shop, seller)] });
  await shop.placeOrder(shopper, { lines: [{ productId: product.id, qty: 1 }] });
  await shop.call(seller, 'deleteListing', { productId: product.id });
  await runCleanupAfter(7);

  const [{ lines }] = await shop.listDocuments('parcels', { profileId: shopper.id });
  assert.equal(await fetchWidth(`${lines[0].image}/thumbnail`), 16);
  assert.equal(await fetchWidth(lines[0].image), 16);
});

test('the photo of an abandoned form is deleted after 7 days', async () => {
  const url = await uploadPhoto(shop, seller);
  await runCleanupAfter(6);
  assert.equal(await fetchStatus(url), 200);
  await runCleanupAfter(1);
  assert.equal(await fetchStatus(url), 404);
});

test('the clean-up keeps the photos of stores and returns', async () => {
  const logo = await uploadPhoto(shop, seller, { purpose: 'store' });
  const banner = await uploadPhoto(shop, seller, { purpose: 'store' });
  const returnPhoto = await uploadPhoto(shop, shopper, { purpose: 'return' });
  await shop.call(seller, 'saveStore', {
    name: 'Duka',
    region: 'Tanga',
    phone: '0712345678',
    logo,
    banner,
  });
  await shop.db.collection('returns').add({ photos: [returnPhoto] });
  await runCleanupAfter(7);

  for (const url of [logo, banner, returnPhoto]) assert.equal(await fetchWidth(url), 32);
});

test("a seller cannot publish a buyer's return photo", async () => {
  const images = [await uploadPhoto(shop, shopper, { purpose: 'return' })];
  await assertRefused(shop.createProduct(seller, { images }), 'photoNotAccepted', {
    field: 'images',
  });
});

test('a photo outside the accepted prefixes is refused', async () => {
  const images = ['https://photos.example/lotion.jpg'];
  await assertRefused(shop.createProduct(seller, { images }), 'photoNotAccepted');
});
