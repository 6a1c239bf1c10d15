import { HOUR_MS } from '@fyeka/domain/time';
import { FieldPath } from 'firebase-admin/firestore';
import { readSnapshot } from '../../core/documents.js';
import { commitRateLimitUse } from '../../core/rateLimit.js';

const PAGE_SIZE = 200;
const MAX_EXPORTS_PER_HOUR = 5;
// Index keys, hashes and the ids of other accounts.
const INTERNAL_FIELDS = [
  'actorId',
  'changedAt',
  'deleteAt',
  'referredBy',
  'referrerId',
  'searchKeys',
  'skuKey',
  'titleKey',
  'voucherUseIds',
];

// A section is a collection filtered by `ownerField`, or a subcollection of the account in `parent`.
// A seller's parcels are absent: they hold the buyers' personal data.
export const EXPORT_SECTIONS = {
  profile: { collection: 'profiles', ownerField: 'authId' },
  addresses: { collection: 'addresses' },
  cart: { collection: 'lines', parent: 'carts' },
  savedItems: { collection: 'savedItems', parent: 'profiles' },
  inbox: { collection: 'inbox', parent: 'profiles' },
  orders: { collection: 'orders' },
  parcels: { collection: 'parcels' },
  payments: { collection: 'payments' },
  returns: { collection: 'returns' },
  returnContacts: { collection: 'returnContacts' },
  refunds: { collection: 'refunds' },
  reviews: { collection: 'reviews' },
  slashCampaigns: { collection: 'slashCampaigns' },
  slashCuts: { collection: 'cuts', ownerField: 'helperId', isGroup: true },
  messages: { collection: 'messages', ownerField: 'senderId', isGroup: true },
  reports: {
    collection: 'reports',
    ownerField: 'reporterId',
    fields: ['reason', 'note', 'createdAt'],
  },
  pushDevices: { collection: 'pushDevices' },
  commissions: { collection: 'commissions', ownerField: 'earnerId' },
  earnerBalance: { collection: 'earnerBalances', ownerField: 'id' },
  payouts: { collection: 'payouts' },
  store: { collection: 'stores', ownerField: 'ownerId' },
  storeContact: { collection: 'storeContacts', ownerField: 'ownerId' },
};

function querySection({ db, caller }, section) {
  const { collection, parent, isGroup, fields, ownerField = 'profileId' } = section;
  if (parent) return db.collection(`${parent}/${caller.id}/${collection}`);
  const source = isGroup ? db.collectionGroup(collection) : db.collection(collection);
  const query = source.where(ownerField, '==', caller.id);
  return fields ? query.select(...fields) : query;
}

function omitInternalFields(document) {
  const entries = Object.entries(document).filter(([field]) => !INTERNAL_FIELDS.includes(field));
  return Object.fromEntries(entries);
}

/** @param {string} [cursor] The path of the previous page's last document. */
async function readSectionPage(context, name, cursor) {
  const section = EXPORT_SECTIONS[name];
  let query = querySection(context, section).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  // A collection group is ordered by full path, and a collection by id.
  if (cursor) query = query.startAfter(section.isGroup ? cursor : cursor.split('/').at(-1));
  const { docs } = await query.get();
  return {
    section: name,
    items: docs.map(readSnapshot).map(omitInternalFields),
    cursor: docs[PAGE_SIZE - 1]?.ref.path ?? null,
  };
}

/** Returns the first page of every section of the caller's data, or the one page `after` another. */
export async function exportAccountData(context, { after }) {
  if (after) return { pages: [await readSectionPage(context, after.section, after.cursor)] };

  const key = `accountExports:${context.caller.id}`;
  await commitRateLimitUse(context, { key, limit: MAX_EXPORTS_PER_HOUR, windowMs: HOUR_MS });
  const readFirstPage = (name) => readSectionPage(context, name);
  return { pages: await Promise.all(Object.keys(EXPORT_SECTIONS).map(readFirstPage)) };
}
