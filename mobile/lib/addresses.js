import { MAX_ADDRESSES } from '@fyeka/domain/address';
import { parsePhone } from '@fyeka/domain/phone';

import { deleteDocument, listDocuments, setDocument, updateDocument } from './firestore';

export async function listAddresses(uid) {
  const { items } = await listDocuments({
    collection: 'addresses',
    where: [['profileId', '==', uid]],
    limit: MAX_ADDRESSES,
  });
  return items;
}

/** Creates or replaces an address of `uid`, and resolves to the updated list of addresses. */
export async function saveAddress(uid, { id, label, region, district, street, phone, isDefault }) {
  const address = {
    id,
    profileId: uid,
    label: label.trim(),
    region,
    district: district.trim(),
    street: street.trim(),
    phone: parsePhone(phone).value,
    isDefault,
  };
  await setDocument('addresses', id, address);
  const addresses = await listAddresses(uid);
  if (!isDefault) return addresses;

  for (const other of addresses.filter((saved) => saved.isDefault && saved.id !== id)) {
    await updateDocument('addresses', other.id, { isDefault: false });
  }
  return addresses.map((saved) => ({ ...saved, isDefault: saved.id === id }));
}

/** Deletes an address of `uid`, and resolves to the updated list of addresses. */
export async function deleteAddress(uid, addressId) {
  await deleteDocument('addresses', addressId);
  return listAddresses(uid);
}
