import { hasCodeFormat, normalizeCode } from './text.js';
import { getMinutesUntil, HOUR_MS, MINUTE_MS } from './time.js';

export const SLASH_DURATION_MS = 48 * HOUR_MS;
export const SLASH_PURCHASE_WINDOW_MS = 24 * HOUR_MS;
export const MAX_ACTIVE_CAMPAIGNS = 3;
export const MAX_CAMPAIGN_STARTS_PER_DAY = 10;
export const SLASH_CODE_LENGTH = 8;
export const MAX_CODE_GUESSES_PER_ACCOUNT_PER_HOUR = 20;
// Higher, because carriers put many guests behind one address.
export const MAX_CODE_GUESSES_PER_IP_PER_HOUR = 300;

/** Returns what the next helper cuts. The last cut closes the rounding remainder. */
export function getNextCutAmount(campaign) {
  const { startPrice, floorPrice, currentPrice, helpersNeeded, cutCount } = campaign;
  if (cutCount + 1 >= helpersNeeded) return currentPrice - floorPrice;
  return Math.round((startPrice - floorPrice) / helpersNeeded);
}

/** Returns the status at `now`; the stored status stays 'active' until the expiry job runs. */
function getCampaignStatus(campaign, now) {
  return campaign.status === 'active' && now >= campaign.expiresAt ? 'expired' : campaign.status;
}

export function getPurchaseDeadline(campaign) {
  return campaign.expiresAt + SLASH_PURCHASE_WINDOW_MS;
}

export function canBuyCampaign(campaign, now) {
  const isFinished = ['completed', 'expired'].includes(getCampaignStatus(campaign, now));
  return isFinished && campaign.holdsUnit && now < getPurchaseDeadline(campaign);
}

/**
 * Returns what can happen to `campaign` at `now`. A 'closed' one has lapsed or was given up.
 * @returns {'active' | 'buyable' | 'purchased' | 'closed'}
 */
export function getCampaignPhase(campaign, now) {
  const status = getCampaignStatus(campaign, now);
  if (status === 'active' || status === 'purchased') return status;
  return canBuyCampaign(campaign, now) ? 'buyable' : 'closed';
}

/** Returns the campaign fields after one more cut. */
export function applyCut(campaign) {
  const cutCount = campaign.cutCount + 1;
  return {
    cutCount,
    currentPrice: campaign.currentPrice - getNextCutAmount(campaign),
    status: cutCount === campaign.helpersNeeded ? 'completed' : 'active',
  };
}

/** Returns why `helper` cannot cut `campaign`, or null. `hasCut` is checked first. */
export function findCutProblem({ campaign, helper, hasCut, settings, now }) {
  if (hasCut) return { reason: 'alreadySlashed' };
  if (campaign.profileId === helper.id) return { reason: 'ownSlash' };
  const status = getCampaignStatus(campaign, now);
  if (status !== 'active') {
    return { reason: status === 'completed' ? 'slashCompleted' : 'slashEnded' };
  }
  if (!helper.phone) return { reason: 'slashNeedsPhone' };
  const eligibleAt = helper.createdAt + settings.minHelperAgeMinutes * MINUTE_MS;
  if (settings.minHelperAgeMinutes > 0 && now < eligibleAt) {
    return { reason: 'helperTooNew', minutes: getMinutesUntil(eligibleAt, now) };
  }
  return null;
}

/** Tests the format of a normalized `code`, not whether a campaign has it. */
export function isSlashCode(code) {
  return hasCodeFormat(code, SLASH_CODE_LENGTH);
}

export function findSlashCodeProblem({ code }) {
  if (isSlashCode(normalizeCode(code))) return null;
  return { reason: 'slashCodeInvalid', field: 'code', length: SLASH_CODE_LENGTH };
}
