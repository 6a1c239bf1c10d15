import { HOUR_MS } from './time.js';

export const SLASH_DURATION_MS = 48 * HOUR_MS;
export const SLASH_PURCHASE_WINDOW_MS = 24 * HOUR_MS;
export const MAX_ACTIVE_CAMPAIGNS = 3;

/** Returns what the next helper cuts. The last cut closes the rounding remainder. */
export function getNextCutAmount(campaign) {
  const { startPrice, floorPrice, currentPrice, helpersNeeded, cutCount } = campaign;
  if (cutCount + 1 >= helpersNeeded) return currentPrice - floorPrice;
  return Math.round((startPrice - floorPrice) / helpersNeeded);
}

/** Returns the status at `now`; the stored status stays 'active' until the expiry job runs. */
export function getCampaignStatus(campaign, now) {
  return campaign.status === 'active' && now >= campaign.expiresAt ? 'expired' : campaign.status;
}

export function getPurchaseDeadline(campaign) {
  return campaign.expiresAt + SLASH_PURCHASE_WINDOW_MS;
}

export function canBuyCampaign(campaign, now) {
  const isFinished = ['completed', 'expired'].includes(getCampaignStatus(campaign, now));
  return isFinished && campaign.holdsUnit && now < getPurchaseDeadline(campaign);
}
