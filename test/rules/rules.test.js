import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import { parseContact } from '@fyeka/domain/contact';
import {
  collectionGroup,
  doc,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { setOperator } from '../../functions/features/accounts/setOperator.js';
import { createAccessFixture } from '../support/access/fixture.js';
import { getPrivateValue, PRIVATE_VALUE_READERS } from '../support/access/privateValueReaders.js';
import { ACTORS, COLLECTION_TABLE } from './collectionTable.js';
import { FORBIDDEN_FIELDS } from './forbiddenFields.js';
import { createRulesClients, isAllowed, listDocuments, OPERATIONS } from './rulesClients.js';
import { SERVER_ONLY_COLLECTIONS } from './serverOnlyCollections.js';

const MAX_PUBLIC_PAGE_SIZE = 100;
const OPERATION_NAMES = ['get', 'list', 'create', 'update', 'delete'];

const fixture = await createAccessFixture();
const { shop, owner, seller, operator, restoreDatabase } = fixture;
const { clients, closeClients } = await createRulesClients(fixture);
after(closeClients);

async function loadTarget({ getPath, changes }) {
  const path = getPath(fixture);
  const document = await shop.getDocument(path);
  assert.ok(document, `The fixture has no document at ${path}.`);
  // The client SDK cannot write the Admin SDK's Timestamp objects.
  return { path, data: JSON.parse(JSON.stringify(document)), changes };
}

function canRunOperation(actor, operation, target) {
  return isAllowed(OPERATIONS[operation](clients[actor], target));
}

async function filterAsync(items, isMatch) {
  const matches = await Promise.all(items.map(isMatch));
  return items.filter((_item, index) => matches[index]);
}

// The denied actors run first, while an allowed delete has not yet removed the document.
async function assertAllowedActors(operation, target, expectedActors) {
  const findAllowedActors = (actors) =>
    filterAsync(actors, (actor) => canRunOperation(actor, operation, target));
  const otherActors = ACTORS.filter((actor) => !expectedActors.includes(actor));
  assert.deepEqual(await findAllowedActors(otherActors), []);
  assert.deepEqual(await findAllowedActors(expectedActors), expectedActors);
}

function describeActors(actors) {
  if (actors.length === 0) return 'nobody';
  return actors.length === ACTORS.length ? 'anyone' : `only ${actors.join(' and ')}`;
}

const getRowName = ({ collection, variant }) =>
  variant ? `${collection} (${variant})` : collection;

/** Names the rows of the table on which `actor` may run `operation` and a guest may not. */
async function listPrivilegedRows(actor, operation) {
  const rows = COLLECTION_TABLE.filter(
    (row) => row[operation]?.includes(actor) && !row[operation].includes('guest'),
  );
  const isRowAllowed = async (row) => canRunOperation(actor, operation, await loadTarget(row));
  return (await filterAsync(rows, isRowAllowed)).map(getRowName);
}

for (const row of COLLECTION_TABLE) {
  describe(getRowName(row), () => {
    if (row.update) after(restoreDatabase);

    for (const [field, actors] of Object.entries(row.listBy ?? {})) {
      test(`${describeActors(actors)} can list by ${field}`, async () => {
        await assertAllowedActors('listBy', { ...(await loadTarget(row)), field }, actors);
      });
    }

    for (const operation of ['create', 'update'].filter((name) => row[name])) {
      test(`owner cannot ${operation} with a forbidden field or a bad value`, async () => {
        const target = await loadTarget(row);
        for (const fields of FORBIDDEN_FIELDS[row.collection]) {
          const changes = { ...row.changes, ...fields };
          const isWritten = await canRunOperation('owner', operation, { ...target, changes });
          assert.equal(isWritten, false, `The rules accepted ${JSON.stringify(fields)}.`);
        }
      });
    }

    for (const operation of OPERATION_NAMES) {
      const actors = row[operation] ?? [];
      test(`${describeActors(actors)} can ${operation}`, async () => {
        await assertAllowedActors(operation, await loadTarget(row), actors);
      });
    }
  });
}

describe('server-only collections', () => {
  after(restoreDatabase);

  for (const collectionPath of SERVER_ONLY_COLLECTIONS) {
    test(`nobody can read or write ${collectionPath}, even a document that names them`, async () => {
      const path = `${collectionPath}/${owner.id}`;
      const data = {
        id: owner.id,
        profileId: owner.id,
        ownerId: owner.id,
        sellerId: seller.id,
        storeId: seller.storeId,
      };
      await shop.db.doc(path).set(data);
      await Promise.all(
        OPERATION_NAMES.map((name) => assertAllowedActors(name, { path, data }, [])),
      );
    });
  }
});

describe('queries', () => {
  const PUBLIC_LISTS = {
    products: [where('active', '==', true)],
    stores: [where('status', '==', 'active')],
    vouchers: [where('listed', '==', true)],
    reviews: [],
    flashSales: [],
    slashRules: [],
  };

  for (const [collection, filters] of Object.entries(PUBLIC_LISTS)) {
    test(`a guest lists at most ${MAX_PUBLIC_PAGE_SIZE} ${collection} per query`, async () => {
      const canList = (...limits) =>
        isAllowed(listDocuments(clients.guest, collection, ...filters, ...limits));
      assert.equal(await canList(limit(MAX_PUBLIC_PAGE_SIZE)), true);
      assert.equal(await canList(limit(MAX_PUBLIC_PAGE_SIZE + 1)), false);
      assert.equal(await canList(), false);
    });
  }

  for (const group of ['inbox', 'savedItems', 'lines', 'cuts', 'messages', 'mediaFiles']) {
    test(`nobody can query ${group} across parents`, async () => {
      const canQueryGroup = (actor) =>
        isAllowed(getDocsFromServer(query(collectionGroup(clients[actor], group), limit(1))));
      assert.deepEqual(await filterAsync(ACTORS, canQueryGroup), []);
    });
  }
});

describe('private values', () => {
  for (const [name, readers] of Object.entries(PRIVATE_VALUE_READERS)) {
    test(`no document shows ${name} to anyone but ${readers.join(' and ')}`, async () => {
      const paths = fixture.findPaths(new RegExp(getPrivateValue(fixture, name)));
      assert.notEqual(paths.length, 0, `The fixture has no copy of ${name}.`);
      for (const actor of Object.keys(clients).filter((other) => !readers.includes(other))) {
        const leakedPaths = await filterAsync(paths, (path) =>
          canRunOperation(actor, 'get', { path }),
        );
        assert.deepEqual({ actor, leakedPaths }, { actor, leakedPaths: [] });
      }
    });
  }
});

describe('with a token that is still valid', () => {
  afterEach(restoreDatabase);

  const blockAccount = ({ id }, blocker = operator) =>
    shop.call(blocker, 'blockAccount', { profileId: id, blocked: true });

  test('a demoted operator reads only what a guest can', async () => {
    await setOperator(await shop.createContext(), parseContact(operator.phone), false);
    assert.deepEqual(await listPrivilegedRows('operator', 'get'), []);
    assert.deepEqual(await listPrivilegedRows('operator', 'list'), []);
  });

  test('a blocked operator reads only what a guest can', async () => {
    await blockAccount(operator, await shop.createOperator());
    assert.deepEqual(await listPrivilegedRows('operator', 'get'), []);
  });

  test("a blocked seller reads nothing of the store's buyers, chats or money", async () => {
    await blockAccount(seller);
    assert.deepEqual(await listPrivilegedRows('seller', 'get'), ['storeContacts']);
  });

  test('a blocked shopper writes nothing', async () => {
    await blockAccount(owner);
    for (const operation of ['create', 'update', 'delete']) {
      assert.deepEqual(await listPrivilegedRows('owner', operation), []);
    }
  });

  test('a blocked shopper still reads their own profile, which tells the app of the block', async () => {
    await blockAccount(owner);
    assert.equal(await canRunOperation('owner', 'get', { path: `profiles/${owner.id}` }), true);
  });

  test('a suspended seller still reads the parcels of open orders', async () => {
    await shop.call(operator, 'reviewStore', { storeId: seller.storeId, status: 'suspended' });
    const path = `parcels/${fixture.confirmedParcelId}`;
    assert.equal(await canRunOperation('seller', 'get', { path }), true);
  });

  test('a deleted account can recreate neither its profile nor its address', async () => {
    const { stranger } = fixture;
    const paths = [`profiles/${stranger.id}`, `addresses/${stranger.addressId}`];
    const documents = await Promise.all(paths.map(shop.getDocument));
    await shop.call(stranger, 'deleteAccount');
    const canRecreate = (path, index) =>
      isAllowed(setDoc(doc(clients.stranger, path), documents[index]));
    assert.deepEqual(await filterAsync(paths, canRecreate), []);
  });
});
