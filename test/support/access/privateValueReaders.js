import { PRIVATE_VALUES } from './fixtureAccounts.js';

/** The accounts that may see each of PRIVATE_VALUES, in a document or in a reply. */
export const PRIVATE_VALUE_READERS = {
  ownerPhone: ['owner', 'operator'],
  ownerEmail: ['owner', 'operator'],
  payerPhone: ['owner', 'operator'],
  // A seller sees the delivery details of their own parcels.
  ownerSurname: ['owner', 'seller', 'operator'],
  deliveryPhone: ['owner', 'seller', 'operator'],
  deliveryStreet: ['owner', 'seller', 'operator'],
  returnPhotoUrl: ['owner', 'seller', 'operator'],
  // The friend bought from both stores. The owner, who referred them, sees only a first name.
  friendPhone: ['seller', 'otherSeller', 'operator', 'friend'],
  friendSurname: ['seller', 'otherSeller', 'operator', 'friend'],
  sellerPhone: ['seller', 'operator'],
  sellerSurname: ['seller', 'operator'],
  storePhone: ['seller', 'operator'],
  moderationNote: ['seller', 'operator'],
  hiddenListingSku: ['seller', 'operator'],
  // The owner typed this code at checkout, and wrote this note.
  unlistedVoucherCode: ['owner', 'operator'],
  reportNote: ['owner', 'operator'],
  pushToken: ['owner'],
};

export function getPrivateValue(fixture, name) {
  return PRIVATE_VALUES[name] ?? fixture[name];
}
