import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endpoints } from '../../../functions/registry.js';
import { CALLBACK_HEADERS } from '../../support/services.js';
import { createTestShop } from '../../support/shop.js';

const MALFORMED_IDS = [
  'constructor',
  '__proto__',
  '__name__',
  'a/b',
  'a%2Fb',
  '%',
  '%00',
  '%ED%A0%BD',
  '..%2Fsettings%2Fshop',
  'x'.repeat(5000),
];
const MALFORMED_QUERIES = [
  '?lang=constructor',
  '?lang=en&lang=sw',
  '?ref=a&ref=b',
  '?ref[a]=b',
  '?ref=%',
  `?ref=${'x'.repeat(5000)}`,
];
const MALFORMED_BODIES = [
  {},
  [],
  { reference: null },
  { reference: 7 },
  { reference: {} },
  { reference: '\uD83D' },
  ...MALFORMED_IDS.map((reference) => ({ reference })),
];

const shop = createTestShop();

async function assertStatuses(requests, expectedStatus) {
  const statuses = (await Promise.all(requests)).map(({ status }) => status);
  assert.deepEqual(statuses, Array(requests.length).fill(expectedStatus));
}

function postCallback(body, headers) {
  return shop.fetchEndpoint('/paymentWebhook', {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

test('this file covers every HTTP endpoint', () => {
  assert.deepEqual(Object.keys(endpoints).sort(), ['link', 'media', 'paymentWebhook', 'ping']);
});

for (const prefix of ['/media', '/link/product', '/link/slash']) {
  test(`${prefix} answers 404 to a malformed id`, async () => {
    await assertStatuses(
      MALFORMED_IDS.map((id) => shop.fetchEndpoint(`${prefix}/${id}`)),
      404,
    );
  });
}

test('/link ignores a malformed query', async () => {
  await assertStatuses(
    MALFORMED_QUERIES.map((query) => shop.fetchEndpoint(`/link/join${query}`)),
    200,
  );
});

test('/link ignores a malformed Accept-Language header', async () => {
  const fetchPage = (value) =>
    shop.fetchEndpoint('/link/join', { headers: { 'accept-language': value } });
  await assertStatuses([';;q=', 'constructor', 'en;q=x,'.repeat(500)].map(fetchPage), 200);
});

test('/ping ignores its path', async () => {
  await assertStatuses(
    MALFORMED_IDS.map((id) => shop.fetchEndpoint(`/ping/${id}`)),
    204,
  );
});

test('/paymentWebhook answers 401 to a request without a signature', async () => {
  await assertStatuses(
    [shop.fetchEndpoint('/paymentWebhook'), postCallback({ reference: 'A' })],
    401,
  );
});

test('/paymentWebhook answers 404 to a signed request with a malformed reference', async () => {
  await assertStatuses(
    MALFORMED_BODIES.map((body) => postCallback(body, CALLBACK_HEADERS)),
    404,
  );
});
