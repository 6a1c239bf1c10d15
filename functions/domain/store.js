import { MAX_NAME_LENGTH } from './limits.js';
import { parsePhone } from './phone.js';
import { REGIONS } from './regions.js';
import { findNoteProblem, findParseProblem, findTextProblem } from './validation.js';

export function findStoreNameProblem(name) {
  return findTextProblem('name', name, { maxLength: MAX_NAME_LENGTH });
}

export function findStoreProblems({ name, region, phone }) {
  return [
    findStoreNameProblem(name),
    REGIONS.includes(region) ? null : { reason: 'required', field: 'region' },
    findParseProblem('phone', parsePhone(phone)),
  ].filter(Boolean);
}

export function findDeclineNoteProblem({ note }) {
  return findNoteProblem(note, { isRequired: false });
}

/** Tests whether `store` has never been approved. */
export function isStoreApplication({ status }) {
  return status === 'pending' || status === 'declined';
}

/** Returns what the platform owes a store in all; it is negative when the store owes. */
export function getNetBalance(storeBalance) {
  return (storeBalance?.pending ?? 0) + (storeBalance?.available ?? 0);
}

export function getDebtAmount(storeBalance) {
  return Math.max(0, -getNetBalance(storeBalance));
}

export function canAcceptCash(storeBalance, settings) {
  return getDebtAmount(storeBalance) <= settings.maxStoreDebt;
}
