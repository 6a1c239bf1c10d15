import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { Timestamp } from 'firebase-admin/firestore';
import { listCaptures, readProjectFile, readSource } from '../support/sourceFiles.js';
import {
  DATA_FORMAT_VERSION,
  getCollectionName,
  getExportPath,
  parseExport,
} from './storedShop/storedDocuments.js';

// A path segment before an id in a template literal, or the argument of `collection`.
const COLLECTION_PATTERNS = [/(?:`|\}\/)([a-z]\w+)(?=\/\$\{)/g, /\.collection(?:Group)?\('(\w+)'/g];
// The field of a `where` or `orderBy` call, a `sortField` option, or a filter or ordering array.
const QUERIED_FIELD_PATTERNS = [
  /sortField(?::| =) '(\w+)'/g,
  /\.(?:where|orderBy)\(['`](\w+)/g,
  /\['(\w+)[\w.]*', '(?:[=<>!]=?|in|array-contains|asc|desc)'/g,
];

const serverSource = readSource(['functions/core', 'functions/features']);
const { fieldOverrides } = JSON.parse(readProjectFile('firestore.indexes.json'));
const { documents } = parseExport(readFileSync(getExportPath(DATA_FORMAT_VERSION), 'utf8'));
const expiringDocuments = documents.filter(({ data }) => 'deleteAt' in data);

function listCollectionNames(storedDocuments) {
  return [...new Set(storedDocuments.map(({ path }) => getCollectionName(path)))].sort();
}

test('the stored shop has every collection of the server', () => {
  const pathSegments = new Set(documents.flatMap(({ path }) => path.split('/')));
  const usedNames = listCaptures(serverSource, COLLECTION_PATTERNS);
  const missingNames = usedNames.filter((name) => !pathSegments.has(name));
  assert.deepEqual(
    missingNames,
    [],
    `Add ${missingNames.join(', ')} to populateShop.js, then run "npm run export-test-shop".`,
  );
});

test('the data model documents every collection', () => {
  const words = listCaptures(readProjectFile('docs/data-model.md'), [/[`/](\w+)(?=[`/])/g]);
  const missingNames = listCollectionNames(documents).filter((name) => !words.includes(name));
  assert.deepEqual(missingNames, []);
});

test('exactly the collections with a deleteAt field have a TTL policy', () => {
  const policies = fieldOverrides.filter(({ ttl, fieldPath }) => ttl && fieldPath === 'deleteAt');
  const policyNames = policies.map(({ collectionGroup }) => collectionGroup).sort();
  assert.deepEqual(policyNames, listCollectionNames(expiringDocuments));
});

test('every deleteAt is a timestamp, the only type that a TTL policy acts on', () => {
  for (const { path, data } of expiringDocuments) {
    assert.ok(data.deleteAt instanceof Timestamp, path);
  }
});

test('no query names a field that is exempt from indexing', () => {
  const source = serverSource + readSource(['mobile/lib']);
  const queriedFields = listCaptures(source, QUERIED_FIELD_PATTERNS);
  const exemptions = fieldOverrides.filter(({ indexes }) => indexes.length === 0);
  const queriedExemptions = exemptions.filter(({ fieldPath }) => queriedFields.includes(fieldPath));
  assert.deepEqual(queriedExemptions, []);
});
