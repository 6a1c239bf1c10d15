import { isReferralCode } from './profile.js';
import { normalizeCode } from './text.js';

/**
 * @typedef {object} LinkTarget
 * @property {'slash' | 'product' | 'join'} kind
 * @property {string} [id] The campaign's or product's id.
 * @property {string | null} referralCode
 */

// Anchored at the end only: the prefix depends on how the function is hosted.
const SHARE_PATH = /(?:^|\/)(?:(slash|product)\/([A-Za-z0-9][\w-]{0,127})|join)\/?$/;

function formatReferralQuery(referralCode) {
  return referralCode ? `?ref=${referralCode}` : '';
}

/** Returns the https link to `target`. Without `linkBaseUrl`, it is the `link` function's own URL. */
export function buildShareUrl({ linkBaseUrl, functionsUrl }, { kind, id, referralCode }) {
  const baseUrl = (linkBaseUrl ?? `${functionsUrl}/link`).replace(/\/$/, '');
  const path = kind === 'join' ? '/join' : `/${kind}/${id}`;
  return `${baseUrl}${path}${formatReferralQuery(referralCode)}`;
}

/**
 * Parses the `path` and the `ref` query parameter of a share link. A malformed `ref` is dropped.
 * @returns {LinkTarget | null}
 */
export function parseSharePath(path, ref) {
  const match = SHARE_PATH.exec(path);
  if (!match) return null;
  const [, kind = 'join', id] = match;
  const code = typeof ref === 'string' ? normalizeCode(ref) : '';
  return { kind, id, referralCode: isReferralCode(code) ? code : null };
}

export function getAppRoute({ kind, id, referralCode }) {
  const path = kind === 'join' ? '/' : `/${kind}/${id}`;
  return `${path}${formatReferralQuery(referralCode)}`;
}
