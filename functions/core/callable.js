import { createContext } from './context.js';
import { generateId } from './ids.js';
import { createRefusal } from './refusal.js';
import { parseInput } from './schemas.js';

/**
 * @typedef {object} Callable
 * @property {string[] | 'anyone'} roles The caller needs one of these. Every account is a 'shopper'.
 * @property {import('zod').ZodType} schema
 * @property {(context: import('./context.js').Context, input: object) => Promise<*>} run
 * @property {object} [options] Cloud Functions options, such as `memory`.
 */

/** Keeps a burst on few instances: requests in one instance share commits, and instances contend. */
export const BURST_OPTIONS = { concurrency: 500, memory: '1GiB' };

export function isOperator(profile) {
  return profile.roles.includes('admin');
}

// Roles come from the profile, not the token, so a demotion or block applies to the next call.
function authorizeCaller(caller, roles) {
  if (!caller) throw createRefusal('signInRequired');
  if (caller.blocked) throw createRefusal('accountBlocked');
  if (!roles.some((role) => caller.roles.includes(role))) throw createRefusal('forbidden');
}

function describeOperatorAction({ caller, now }, name, input) {
  return {
    id: generateId(),
    action: name,
    input,
    operatorId: caller.id,
    operatorName: caller.name,
    createdAt: now,
  };
}

/** Authorizes `identity`, validates `rawInput` and runs `callable`. */
export async function invokeCallable(dependencies, { name, callable, rawInput, identity }) {
  const { roles, schema, run } = callable;
  const context = await createContext(dependencies, identity);
  if (roles === 'anyone') return run(context, parseInput(schema, rawInput));

  authorizeCaller(context.caller, roles);
  const input = parseInput(schema, rawInput);
  const actsAsOperator = roles.includes('admin') && isOperator(context.caller);
  const operatorAction = actsAsOperator ? describeOperatorAction(context, name, input) : null;
  return run({ ...context, operatorAction }, input);
}
