import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { MAX_TITLE_LENGTH } from '@fyeka/domain/listing';
import { readConfig } from '../../functions/core/config.js';
import { createSlashScenario } from '../support/slashScenario.js';

const FUNCTIONS_URL = 'https://africa-south1-demo-shop.cloudfunctions.net';
const PRODUCTION_ENV = {
  HASH_SECRET: 'test-secret',
  GCLOUD_PROJECT: 'demo-shop',
  WEB_APP_URL: 'https://shop.test/',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB',
};

let shop, product, campaign, createOffer;

before(async () => {
  const scenario = await createSlashScenario({ config: readConfig(PRODUCTION_ENV) });
  ({ shop, product, createOffer } = scenario);
  await shop.db.doc(`products/${product.id}`).update({ images: ['/media/photo1'] });
  campaign = await shop.createCampaign(scenario.owner, product);
  await shop.cutCampaign(campaign, [scenario.helper]);
});

async function fetchPage(path, language = 'en-GB,en;q=0.9') {
  const response = await shop.fetchEndpoint(`/link${path}`, {
    headers: { 'accept-language': language },
  });
  const html = await response.text();
  const matches = html.matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g);
  const tags = Object.fromEntries([...matches].map(([, name, content]) => [name, content]));
  return { status: response.status, html, tags };
}

test("a slash link's preview has the current price and the picture", async () => {
  const { tags } = await fetchPage(`/slash/${campaign.id}`);
  assert.equal(tags.title, `TSh 90,000 · ${product.title}`);
  assert.equal(tags.image, `${FUNCTIONS_URL}/media/photo1`);
});

test("without LINK_BASE_URL a link is at the function's own URL", async () => {
  const { tags } = await fetchPage(`/product/${product.id}`);
  assert.equal(tags.url, `${FUNCTIONS_URL}/link/product/${product.id}`);
});

test('a product in a flash sale shows the sale price', async () => {
  const saleProduct = await createOffer();
  await shop.createFlashSale(saleProduct, { salePrice: 70_000 });
  assert.match((await fetchPage(`/product/${saleProduct.id}`)).tags.title, /^TSh 70,000/);
});

test('the page passes the referral code to the app and the web build', async () => {
  const route = `/slash/${campaign.id}?ref=ABC234`;
  const { html } = await fetchPage(route);
  assert.ok(html.includes(`href="fyeka://${route}"`));
  assert.ok(html.includes(`href="https://shop.test${route}"`));
});

test('a malformed referral code is dropped', async () => {
  const { tags } = await fetchPage('/join?ref=%22%3E%3Cb%3E');
  assert.equal(tags.url, `${FUNCTIONS_URL}/link/join`);
});

test("the page is in the reader's language", async () => {
  assert.equal((await fetchPage('/join', 'sw-TZ,en;q=0.5')).tags.title, 'Jiunge nami Fyeka');
  assert.equal((await fetchPage('/join', 'en-US')).tags.title, 'Join me on Fyeka');
});

test('markup in a title stays text', async () => {
  const { id } = await createOffer({ title: '"></title><i>Sufuria</i> & co' });
  const { html } = await fetchPage(`/product/${id}`);
  assert.doesNotMatch(html, /<i>/);
  assert.match(html, /<h1>&quot;&gt;&lt;\/title&gt;&lt;i&gt;Sufuria&lt;\/i&gt; &amp; co<\/h1>/);
});

test('the page stays under 15 KB with the longest escaped title', async () => {
  const { id } = await createOffer({ title: '"'.repeat(MAX_TITLE_LENGTH) });
  const { html } = await fetchPage(`/product/${id}?ref=ABC234`);
  assert.ok(Buffer.byteLength(html) < 15_000);
});

test('a hidden listing reveals nothing', async () => {
  const { id } = await createOffer({ title: 'Hidden radio' });
  await shop.db.doc(`products/${id}`).update({ active: false });
  const { status, html } = await fetchPage(`/product/${id}`);
  assert.equal(status, 404);
  assert.doesNotMatch(html, /Hidden radio/);
});

test('an unknown link answers 404 with a link to Home', async () => {
  const { status, html } = await fetchPage('/slash/__missing__');
  assert.equal(status, 404);
  assert.ok(html.includes('href="https://shop.test/"'));
});

test('Android can verify that the app owns the domain', async () => {
  const response = await shop.fetchEndpoint('/link/.well-known/assetlinks.json');
  const [{ target }] = await response.json();
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'tz.fyeka.app',
    sha256_cert_fingerprints: ['AA:BB'],
  });
});
