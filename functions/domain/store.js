import { MAX_NAME_LENGTH } from './limits.js';
import { findTextProblem } from './validation.js';

export function findStoreNameProblem(name) {
  return findTextProblem('name', name, { maxLength: MAX_NAME_LENGTH });
}

/** Returns what the platform owes a store in all; it is negative when the store owes. */
export function getNetBalance(storeBalance) {
  return (storeBalance?.pending ?? 0) + (storeBalance?.available ?? 0);
}

export function canAcceptCash(storeBalance, settings) {
  return -getNetBalance(storeBalance) <= settings.maxStoreDebt;
}
