import { ACCOUNT_CALLS } from './accountCalls.js';
import { OPERATOR_CALLS } from './operatorCalls.js';
import { PUBLIC_CALLS } from './publicCalls.js';
import { PURCHASE_CALLS } from './purchaseCalls.js';
import { SELLER_CALLS } from './sellerCalls.js';

/**
 * Every callable, its Policy, and a valid input built from the access fixture.
 * A callable has several rows where its policy or its code path depends on the input.
 */
export const CALLABLE_TABLE = [
  ...PUBLIC_CALLS,
  ...ACCOUNT_CALLS,
  ...PURCHASE_CALLS,
  ...SELLER_CALLS,
  ...OPERATOR_CALLS,
].map(([name, policy, buildInput = () => ({})]) => ({ name, policy, buildInput }));

/** Returns the input of the first row of the callable `name`. */
export function buildValidInput(name, fixture) {
  return CALLABLE_TABLE.find((row) => row.name === name).buildInput(fixture);
}
