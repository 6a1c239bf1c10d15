import { createRefusal } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { releaseSlashUnit } from '../stock/slashUnit.js';

/** Ends a `campaign` that holds a unit, so that it can be neither cut nor bought. */
export async function closeCampaign(transaction, campaign) {
  await releaseSlashUnit(transaction, campaign);
  transaction.update(`slashCampaigns/${campaign.id}`, { status: 'expired' });
}

/** Cancels the caller's campaign. A repeated call changes nothing. */
export async function cancelSlash(context, { campaignId }) {
  const path = `slashCampaigns/${campaignId}`;
  const isOwnCampaign = (campaign) => campaign.profileId === context.caller.id;

  async function closeOwnCampaign(transaction) {
    const campaign = await transaction.getRequired(path, isOwnCampaign);
    if (campaign.status === 'purchased') throw createRefusal('slashPurchased');
    if (campaign.holdsUnit) await closeCampaign(transaction, campaign);
  }

  await runTransaction(context, closeOwnCampaign, { queueKeys: [path] });
}
