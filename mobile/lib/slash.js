import { MAX_HELPERS } from '@fyeka/domain/slashRule';

import { callServer } from './server';

export const describeCampaigns = (uid) => ({
  collection: 'slashCampaigns',
  where: [['profileId', '==', uid]],
  orderBy: [['expiresAt', 'desc']],
});

export const describeLiveCampaigns = (uid) => ({
  ...describeCampaigns(uid),
  where: [
    ['profileId', '==', uid],
    ['holdsUnit', '==', true],
  ],
});

export const describeCuts = (campaignId) => ({
  collection: `slashCampaigns/${campaignId}/cuts`,
  orderBy: [['createdAt', 'desc']],
  limit: MAX_HELPERS,
});

/** Resolves to `{ campaignId }`, also when the shopper already has a campaign on the product. */
export async function startSlash(input) {
  try {
    return await callServer('startSlash', input);
  } catch (error) {
    if (error.reason !== 'slashAlreadyStarted') throw error;
    return { campaignId: error.values.campaignId };
  }
}

export const findSlash = (input) => callServer('findSlash', input);
export const cutCampaignPrice = (input) => callServer('slash', input);
export const cancelSlash = (input) => callServer('cancelSlash', input);
export const listSlashOffers = (cursor) => callServer('listSlashOffers', { cursor });
export const listSlashRules = (cursor) => callServer('listSlashRules', { cursor });
export const saveSlashRule = (input) => callServer('saveSlashRule', input);
export const stopSlashRule = (input) => callServer('stopSlashRule', input);
