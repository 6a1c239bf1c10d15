import { getPurchaseDeadline, SLASH_PURCHASE_WINDOW_MS } from '@fyeka/domain/slash';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { closeCampaign } from './closeCampaign.js';
import { describeSlashExpired, describeSlashLapsed } from './notifications.js';

async function lapseCampaign(transaction, campaign) {
  if (!campaign.holdsUnit) return;
  await closeCampaign(transaction, campaign);
  notifyProfile(transaction, campaign.profileId, describeSlashLapsed(campaign));
}

function expireCampaign(transaction, campaign) {
  // Past the deadline, lapsing it failed in this run, and the next run will do that.
  if (campaign.status !== 'active' || transaction.now >= getPurchaseDeadline(campaign)) return;
  transaction.update(`slashCampaigns/${campaign.id}`, { status: 'expired' });
  notifyProfile(transaction, campaign.profileId, describeSlashExpired(campaign));
}

function updateCampaigns(context, query, updateCampaign) {
  return processDocuments(query, ({ id, productId }) => {
    const path = `slashCampaigns/${id}`;
    return runTransaction(
      context,
      async (transaction) => updateCampaign(transaction, await transaction.get(path)),
      { queueKeys: [path, `products/${productId}`] },
    );
  });
}

/** Lapses campaigns first, so that a late run never invites a purchase that is no longer possible. */
export async function expireSlashCampaigns(context) {
  const { db, now } = context;
  const campaigns = db.collection('slashCampaigns').orderBy('expiresAt');
  const lapsedQuery = campaigns
    .where('holdsUnit', '==', true)
    .where('expiresAt', '<=', now - SLASH_PURCHASE_WINDOW_MS);
  const expiredQuery = campaigns.where('status', '==', 'active').where('expiresAt', '<=', now);

  const lapsed = await updateCampaigns(context, lapsedQuery, lapseCampaign);
  const expired = await updateCampaigns(context, expiredQuery, expireCampaign);
  return {
    processedCount: lapsed.processedCount + expired.processedCount,
    failedCount: lapsed.failedCount + expired.failedCount,
  };
}
