import { router } from 'expo-router';

import {
  cancelSlash,
  cutCampaignPrice,
  describeCampaigns,
  describeCuts,
  describeLiveCampaigns,
  findSlash,
  listSlashOffers,
  startSlash,
} from '../lib/slash';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLiveDocument } from './useLiveDocument';
import { useLiveList } from './useLiveList';
import { usePagedCall } from './usePagedCall';
import { usePagedList } from './usePagedList';
import { useRequireAccount } from './useRequireAccount';
import { useServerQuery } from './useServerQuery';

// Starting or giving up a campaign changes the quota and the available stock too.
const CAMPAIGN_KEYS = [['slashCampaigns'], ['slashRules'], ['products']];

export const useCampaign = (id) => useLiveDocument('slashCampaigns', id);
export const useCuts = (campaignId) => useLiveList(campaignId && describeCuts(campaignId));
export const useSlashOffers = () => usePagedCall(['slashRules', 'offers'], listSlashOffers);

export function useMyCampaigns() {
  const { uid } = useAccount();
  return usePagedList(uid && describeCampaigns(uid), { persist: 'private' });
}

/** The shopper's campaigns that hold a unit. */
export function useMyLiveCampaigns({ enabled } = {}) {
  const { uid } = useAccount();
  return useLiveList(uid && describeLiveCampaigns(uid), { enabled, persist: 'private' });
}

/** A query for the `{ campaignId }` of `code`. Idle while `code` is missing. */
export function useSlashCodeLookup(code) {
  return useServerQuery(['slashCodes', code], () => findSlash({ code }), {
    enabled: Boolean(code),
    staleTime: Infinity,
  });
}

/** `startCampaign(input)` takes a guest through sign-in and adding a phone, then opens the campaign. */
export function useStartSlash() {
  const action = useAction(startSlash, {
    invalidates: CAMPAIGN_KEYS,
    onSuccess: ({ campaignId }) => router.push(`/slash/${campaignId}`),
  });
  const startCampaign = useRequireAccount(action.run, { needsPhone: true });
  return { startCampaign, isPending: action.isPending };
}

export const useFindSlash = () => useAction(findSlash);
export const useCutPrice = () => useAction(cutCampaignPrice);
export const useCancelSlash = () => useAction(cancelSlash, { invalidates: CAMPAIGN_KEYS });
