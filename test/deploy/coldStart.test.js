import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureColdStart } from './support/coldStart.js';

const ON_DEMAND_PACKAGES = [
  'fflate',
  'minisearch',
  'nodemailer',
  'papaparse',
  'read-excel-file',
  'unzipper-esm',
  'write-excel-file',
];
const SMTP_SETTINGS = { SMTP_HOST: '127.0.0.1', SMTP_FROM: 'shop@fyeka.test' };

function listOnDemandPackages({ scriptUrls }) {
  return ON_DEMAND_PACKAGES.filter((name) =>
    scriptUrls.some((url) => url.includes(`/node_modules/${name}/`)),
  );
}

test('loading every feature loads no search, spreadsheet or mail library', async () => {
  const settings = { ...SMTP_SETTINGS, FUNCTION_TARGET: undefined };
  assert.deepEqual(listOnDemandPackages(await measureColdStart('getHome', {}, settings)), []);
});

test('a text search loads only the search library', async () => {
  const coldStart = await measureColdStart('search', { text: 'viatu' }, SMTP_SETTINGS);
  assert.deepEqual(listOnDemandPackages(coldStart), ['minisearch']);
});

test('a cold instance answers getHome without loading the other features', async () => {
  const { scriptUrls } = await measureColdStart('getHome', {});
  const featureNames = scriptUrls.flatMap(
    (url) => url.match(/\/features\/(\w+)\/handlers\.js$/)?.[1] ?? [],
  );
  assert.deepEqual(featureNames.toSorted(), ['discovery', 'shop']);
});
