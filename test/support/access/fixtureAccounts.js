/** Values that only some accounts may see. Each is unique, so a text search finds every copy. */
export const PRIVATE_VALUES = {
  ownerPhone: '754900101',
  ownerEmail: 'asha.private@example.com',
  ownerSurname: 'Mwakalinga',
  deliveryPhone: '754900102',
  deliveryStreet: 'Mikoroshini',
  payerPhone: '754900103',
  friendPhone: '754900201',
  friendSurname: 'Kisanga',
  sellerPhone: '754900301',
  sellerSurname: 'Rweyemamu',
  storePhone: '754900302',
  unlistedVoucherCode: 'SIRI7000',
  moderationNote: 'Counterfeit suspected',
  hiddenListingSku: 'UNRELEASED-77',
  reportNote: 'Requested payment outside',
  pushToken: 'device-token-4417',
};

const formatPhone = (nationalNumber) => `+255${nationalNumber}`;

async function createOwner(shop) {
  const { ownerPhone, ownerEmail, ownerSurname, deliveryPhone, deliveryStreet } = PRIVATE_VALUES;
  const owner = await shop.createEarner({ name: `Asha ${ownerSurname}`, contact: ownerPhone });
  const address = { phone: formatPhone(deliveryPhone), street: deliveryStreet };
  await shop.db.doc(`profiles/${owner.id}`).update({ email: ownerEmail });
  await shop.db.doc(`addresses/${owner.addressId}`).update(address);
  return owner;
}

async function createSeller(shop) {
  const { sellerPhone, sellerSurname, storePhone } = PRIVATE_VALUES;
  const name = `Baraka ${sellerSurname}`;
  const seller = await shop.createSeller({ name, contact: sellerPhone, isOfficial: true });
  await shop.db.doc(`storeContacts/${seller.storeId}`).update({ phone: formatPhone(storePhone) });
  return seller;
}

async function createApplicant(shop) {
  const applicant = await shop.createShopper({ contact: 'applicant@example.com' });
  const application = { name: 'Meru Mitindo', region: 'Arusha', phone: '0754000555' };
  return { ...applicant, ...(await shop.call(applicant, 'applyForStore', application)) };
}

/**
 * - `owner` is a shopper and earner who buys from `seller`.
 * - `stranger` and `otherSeller` have no relation to either.
 * - `friend` was referred by `owner`, and cuts their slash.
 * - `applicant` has no phone, and a store that awaits approval.
 */
export async function createFixtureAccounts(shop) {
  const [owner, stranger, seller, otherSeller, operator, applicant] = await Promise.all([
    createOwner(shop),
    shop.createShopper(),
    createSeller(shop),
    shop.createSeller({ storeName: 'Twiga Tech' }),
    shop.createOperator(),
    createApplicant(shop),
  ]);
  const friend = await shop.createShopper({
    name: `Juma ${PRIVATE_VALUES.friendSurname}`,
    contact: PRIVATE_VALUES.friendPhone,
    referralCode: owner.referralCode,
  });
  return { guest: null, stranger, owner, seller, otherSeller, operator, friend, applicant };
}
