import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listCaptures,
  readProjectFile,
  readSource,
  SERVER_DIRECTORIES,
} from '../support/sourceFiles.js';
import { COLLECTION_TABLE } from './collectionTable.js';
import { SERVER_ONLY_COLLECTIONS } from './serverOnlyCollections.js';

// The first and third segment of a `match` path.
const RULE_PATTERNS = [/match \/(?!databases)(\w+)/g, /match \/(?!databases)\w+\/[^/\s]+\/(\w+)/g];
const SOURCE_PATTERNS = [
  // collection('orders'), collectionGroup('cuts'), collection: 'orders', CHUNK_COLLECTION = 'chunks'
  /collection(?:Group)?(?:\(|: | = )'(\w+)'/gi,
  // `orders/${id}`, `contacts/contact:${value}`
  /`(\w+)\/[\w:-]*\$\{/g,
  // `threads/${id}/messages/${messageId}`, `${campaignPath}/cuts/${id}`
  /`(?:\w+\/\$\{[\w.]+|\$\{\w+Path)\}\/(\w+)/g,
  // SETTINGS_PATH = 'settings/shop', doc('audits/latest'). 'xl/' is a directory of a workbook.
  /(?:_PATH = |doc\()'(?!xl\/)(\w+)\//g,
];

const testedCollections = [
  ...new Set(COLLECTION_TABLE.map(({ collection }) => collection)),
  ...SERVER_ONLY_COLLECTIONS.map((path) => path.split('/').at(-1)),
];

test('every collection in firestore.rules has a row in the access table', () => {
  const collections = listCaptures(readProjectFile('firestore.rules'), RULE_PATTERNS);
  assert.ok(collections.includes('lines'));
  assert.deepEqual(
    collections.filter((name) => !testedCollections.includes(name)),
    [],
  );
});

test("the access table has exactly the collections that the server's code names", () => {
  const collections = listCaptures(readSource(SERVER_DIRECTORIES), SOURCE_PATTERNS);
  assert.deepEqual(collections.toSorted(), testedCollections.toSorted());
});

test('docs/data-model.md names every collection', () => {
  const documentation = readProjectFile('docs/data-model.md');
  const isDocumented = (name) => new RegExp(`[\`/]${name}[\`/]`).test(documentation);
  assert.deepEqual(
    testedCollections.filter((name) => !isDocumented(name)),
    [],
  );
});
