import { randomInt } from 'node:crypto';
import { parseContact } from '@fyeka/domain/contact';
import { generateId } from '../../functions/core/ids.js';
import { runTransaction } from '../../functions/core/transaction.js';
import { createProfile } from '../../functions/features/accounts/profiles.js';
import { setOperator } from '../../functions/features/accounts/setOperator.js';

const DEFAULT_REGION = 'Dar es Salaam';

function generatePhone() {
  return `+2557${randomInt(10_000_000, 100_000_000)}`;
}

/** Returns a new profile, plus the `addressId` of its saved address unless `region` is null. */
export async function createShopper(shop, options = {}) {
  const { name = 'Neema Mushi', region = DEFAULT_REGION, language, referralCode } = options;
  const contact = parseContact(options.contact ?? generatePhone());

  return runTransaction(await shop.createContext(), async (transaction) => {
    const profile = await createProfile(transaction, { contact, language, referralCode });
    transaction.update(`profiles/${profile.id}`, { name });
    if (!region) return { ...profile, name };

    const address = transaction.create(`addresses/${generateId()}`, {
      profileId: profile.id,
      label: 'Home',
      region,
      district: 'Ilala',
      street: '12 Uhuru Street',
      phone: profile.phone ?? generatePhone(),
      isDefault: true,
    });
    return { ...profile, name, addressId: address.id };
  });
}

export function createShoppers(shop, shopperCount, options) {
  return Promise.all(Array.from({ length: shopperCount }, () => createShopper(shop, options)));
}

export async function createOperator(shop, options) {
  const shopper = await createShopper(shop, { name: 'Amani Kileo', ...options });
  const contact = parseContact(shopper.phone ?? shopper.email);
  return { ...shopper, ...(await setOperator(await shop.createContext(), contact, true)) };
}

/** Returns the profile of the owner of a new approved store; `storeId` is on the profile. */
export async function createSeller(shop, options = {}) {
  const {
    storeName = 'Pwani Beauty',
    region = DEFAULT_REGION,
    isOfficial = false,
    ...owner
  } = options;
  const [shopper, operator] = await Promise.all([
    createShopper(shop, { name: 'Baraka Juma', ...owner }),
    createOperator(shop),
  ]);
  const application = { name: storeName, region, phone: generatePhone() };
  const { storeId } = await shop.call(shopper, 'applyForStore', application);
  await shop.call(operator, 'reviewStore', { storeId, status: 'active', isOfficial });
  return { ...shopper, ...(await shop.getDocument(`profiles/${shopper.id}`)) };
}

/** Lists a product at 5,000 with 100 in stock, unless `fields` says otherwise. */
export async function createProduct(shop, seller, fields) {
  const { productId } = await shop.call(seller, 'saveListing', {
    title: 'Coconut body lotion, 400 ml',
    description: '',
    categoryId: 'health-beauty',
    images: [],
    retailPrice: 5000,
    wholesaleTiers: [],
    stock: 100,
    ...fields,
  });
  return shop.getDocument(`products/${productId}`);
}
