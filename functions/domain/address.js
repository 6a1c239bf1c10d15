import { parsePhone } from './phone.js';
import { REGIONS } from './regions.js';
import { findParseProblem, findTextProblem } from './validation.js';

export const MAX_ADDRESSES = 20;
/** firestore.rules enforces the same lengths. */
export const ADDRESS_MAX_LENGTHS = { label: 40, district: 60, street: 200 };

function findAddressTextProblem(address, field, options) {
  const maxLength = ADDRESS_MAX_LENGTHS[field];
  return findTextProblem(field, address[field], { maxLength, ...options });
}

export function findAddressProblems(address) {
  return [
    REGIONS.includes(address.region) ? null : { reason: 'addressRegionInvalid', field: 'region' },
    findAddressTextProblem(address, 'district'),
    findAddressTextProblem(address, 'street'),
    findParseProblem('phone', parsePhone(address.phone)),
    findAddressTextProblem(address, 'label', { isRequired: false }),
  ].filter(Boolean);
}

export function findDefaultAddress(addresses) {
  return addresses.find((address) => address.isDefault) ?? addresses[0] ?? null;
}
