import { UNDELIVERED_STATUSES } from '@fyeka/domain/orderStatus';
import {
  getCampaignPhase,
  MAX_ACTIVE_CAMPAIGNS,
  SLASH_PURCHASE_WINDOW_MS,
} from '@fyeka/domain/slash';
import { createRefusal } from '../../core/refusal.js';

// MAX_CAMPAIGN_STARTS_PER_DAY bounds the result.
function listRecentCampaigns(transaction) {
  const { caller, db, now } = transaction.context;
  const query = db
    .collection('slashCampaigns')
    .where('profileId', '==', caller.id)
    .where('expiresAt', '>', now - SLASH_PURCHASE_WINDOW_MS)
    .orderBy('expiresAt', 'desc');
  return transaction.list(query);
}

async function checkCampaignIsFinal(transaction, campaign) {
  const phase = getCampaignPhase(campaign, transaction.now);
  if (phase === 'closed') return;
  if (phase !== 'purchased')
    throw createRefusal('slashAlreadyStarted', { campaignId: campaign.id });
  // Cancelling the order would reopen this campaign beside the new one.
  const order = await transaction.get(`orders/${campaign.orderId}`);
  if (UNDELIVERED_STATUSES.includes(order.status)) throw createRefusal('slashOrderOpen');
}

/** Refuses a second live campaign on `productId`, and one more than MAX_ACTIVE_CAMPAIGNS. */
export async function checkCampaignLimits(transaction, productId) {
  const campaigns = await listRecentCampaigns(transaction);
  for (const campaign of campaigns) {
    if (campaign.productId === productId) await checkCampaignIsFinal(transaction, campaign);
  }
  const isActive = (campaign) => getCampaignPhase(campaign, transaction.now) === 'active';
  if (campaigns.filter(isActive).length >= MAX_ACTIVE_CAMPAIGNS) {
    throw createRefusal('tooManySlashes', { limit: MAX_ACTIVE_CAMPAIGNS });
  }
}
