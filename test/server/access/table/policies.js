/**
 * The expected outcome of one call for each account of the access fixture: 'ok' or a refusal reason.
 * Another person's id is `notFound`, so that a refusal does not confirm that the id exists.
 * @typedef {{ description: string, outcomes: Object<string, string> }} Policy
 */

const SIGN_IN_REQUIRED = { guest: 'signInRequired' };
const SHOPPERS_FORBIDDEN = { ...SIGN_IN_REQUIRED, stranger: 'forbidden', owner: 'forbidden' };

export const ANYONE = { description: 'open to anyone', outcomes: { stranger: 'ok', guest: 'ok' } };

export const ANY_ACCOUNT = {
  description: 'open to any account',
  outcomes: { ...SIGN_IN_REQUIRED, stranger: 'ok' },
};

export const OWNER = {
  description: 'only for the owner of its ids',
  outcomes: {
    ...SIGN_IN_REQUIRED,
    stranger: 'notFound',
    owner: 'ok',
    seller: 'notFound',
    otherSeller: 'notFound',
    operator: 'notFound',
  },
};

export const THREAD_PARTICIPANT = {
  description: 'only for the two sides of the thread',
  outcomes: { ...OWNER.outcomes, seller: 'ok' },
};

export const EARNER = {
  description: 'only for earners',
  outcomes: { ...SHOPPERS_FORBIDDEN, owner: 'ok', seller: 'forbidden', operator: 'forbidden' },
};

export const ANY_SELLER = {
  description: 'only for sellers',
  outcomes: { ...SHOPPERS_FORBIDDEN, seller: 'ok', otherSeller: 'ok', operator: 'forbidden' },
};

export const STORE_SELLER = {
  description: "only for the store's own seller",
  outcomes: { ...ANY_SELLER.outcomes, otherSeller: 'notFound' },
};

export const STORE_SELLER_OR_OPERATOR = {
  description: "only for the store's own seller and the operator",
  outcomes: { ...STORE_SELLER.outcomes, operator: 'ok' },
};

export const OPERATOR = {
  description: 'only for the operator',
  outcomes: {
    ...SHOPPERS_FORBIDDEN,
    seller: 'forbidden',
    otherSeller: 'forbidden',
    operator: 'ok',
  },
};

export function overrideOutcomes(policy, outcomes) {
  return { ...policy, outcomes: { ...policy.outcomes, ...outcomes } };
}

export function listAllowedActors({ outcomes }) {
  return Object.keys(outcomes).filter((actor) => outcomes[actor] === 'ok');
}
