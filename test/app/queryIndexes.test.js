// The index check of `npm test` sees only the queries that a test runs. This covers every list
// query that mobile/lib describes, including the tabs that no browser test opens.
import fs from 'node:fs';
import path from 'node:path';

import { indexes } from '../../firestore.indexes.json';
import { PARCEL_QUEUES } from '../../mobile/lib/fulfilment';
import { ORDER_TAB_STATUSES } from '../../mobile/lib/orders';
import { QUEUES } from '../../mobile/lib/queues';
import { SELLER_RETURN_TABS } from '../../mobile/lib/returns';

const LIB_DIRECTORY = path.join(__dirname, '../../mobile/lib');
const DEFAULT_ARGUMENT_LISTS = [['id', 'id']];

/** The argument lists of the functions whose arguments change the query's shape. */
const ARGUMENT_LISTS = {
  describeAccountSearch: [[{ kind: 'phone' }], [{ kind: 'email' }]],
  describeLastChangedParcels: [['profileId'], ['sellerId']],
  describeOrders: Object.keys(ORDER_TAB_STATUSES).map((tab) => ['id', tab]),
  describeParcelQueue: PARCEL_QUEUES.map((status) => ['id', status]),
  describeQueue: Object.keys(QUEUES).map((name) => [name]),
  describeReviews: [['id'], ['id', 5]],
  describeSellerReturns: SELLER_RETURN_TABS.map((tab) => ['id', tab]),
  describeStoresByStatus: [['pending'], ['active']],
};

const FILTER_MODES = { '==': 'ASCENDING', in: 'ASCENDING', 'array-contains': 'CONTAINS' };
const SORT_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };

function listDescribeFunctions() {
  return fs
    .readdirSync(LIB_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.join(LIB_DIRECTORY, fileName))
    .filter((filePath) => /export \w+ describe[A-Z]/.test(fs.readFileSync(filePath, 'utf8')))
    .flatMap((filePath) => Object.entries(require(filePath)))
    .filter(([name]) => name.startsWith('describe'));
}

/** Returns the fields of the index that serves a query: equality filters by name, then the sort. */
function listRequiredFields({ where = [], orderBy = [] }) {
  const equalityFields = where
    .filter(([, operator]) => operator in FILTER_MODES)
    .map(([field, operator]) => `${field} ${FILTER_MODES[operator]}`);
  const sortFields = orderBy.map(([field, direction]) => `${field} ${SORT_MODES[direction]}`);
  return [...equalityFields.sort(), ...sortFields];
}

function listDeclaredIndexes(collectionPath) {
  return indexes
    .filter(({ collectionGroup }) => collectionGroup === collectionPath.split('/').at(-1))
    .map(({ fields }) =>
      fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`),
    );
}

const compositeQueries = listDescribeFunctions()
  .flatMap(([name, describeQuery]) =>
    (ARGUMENT_LISTS[name] ?? DEFAULT_ARGUMENT_LISTS).map((argumentList) => [
      `${name}(${argumentList.join(', ')})`,
      describeQuery(...argumentList),
    ]),
  )
  .filter(([, query]) => listRequiredFields(query).length > 1);

test.each(compositeQueries)('firestore.indexes.json has the index of %s', (_call, query) => {
  expect(listDeclaredIndexes(query.collection)).toContainEqual(listRequiredFields(query));
});
