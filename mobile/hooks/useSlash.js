import { indexById } from '@fyeka/domain/collections';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { reportError } from '../lib/errors';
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
import { useShopConfig } from './useShopConfig';

// Starting or giving up a campaign changes the quota and the available stock too.
const CAMPAIGN_KEYS = [['slashCampaigns'], ['slashRules'], ['products']];

export const useCampaign = (id) => useLiveDocument('slashCampaigns', id);
export const useCuts = (campaignId) => useLiveList(campaignId && describeCuts(campaignId));

export function useSlashOffers() {
  const offers = usePagedCall(['slashRules', 'offers'], listSlashOffers, { persist: 'public' });
  // The server drops closed offers from each page, so the first pages can be empty.
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = offers;
  const needsNextPage = data?.length === 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage]);
  return offers;
}

/** Every campaign of the shopper. Live ones follow their listener, so new cuts show at once. */
export function useMyCampaigns() {
  const { uid } = useAccount();
  const query = usePagedList(uid && describeCampaigns(uid), { persist: 'private' });
  const liveCampaigns = useMyLiveCampaigns().data;
  const liveCampaignsById = indexById(liveCampaigns ?? []);

  // A campaign that left the listener was bought or has lapsed since its page was read.
  const isOutdated = (campaign) => campaign.holdsUnit && !liveCampaignsById[campaign.id];
  const needsRefetch = Boolean(liveCampaigns && query.data?.some(isOutdated));
  const { refetch } = query;
  useEffect(() => {
    if (needsRefetch) refetch();
  }, [needsRefetch, refetch]);

  const data = query.data?.map((campaign) => liveCampaignsById[campaign.id] ?? campaign);
  return { ...query, data };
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
export const useCancelSlash = () => useAction(cancelSlash, { invalidates: CAMPAIGN_KEYS });

/**
 * The viewer's own cut of a campaign. `state` is 'new' for a cut made on this screen, 'earlier' for
 * one made before it opened, and otherwise 'none'. `amount` is unknown for a deleted account's cut.
 */
export function useOwnCut(campaignId, cuts) {
  const { uid } = useAccount();
  const isRepeatRefusal = (error) => error?.reason === 'alreadySlashed';
  const action = useAction(cutCampaignPrice, {
    onError: (error) => {
      if (!isRepeatRefusal(error)) reportError(error);
    },
  });
  const cutPrice = useRequireAccount(() => action.run({ campaignId }), { needsPhone: true });
  const cut = action.data ?? cuts?.find(({ helperId }) => helperId === uid);

  function getCutState() {
    // The listener can deliver the cut before the call returns.
    if (action.data || (cut && action.isPending)) return 'new';
    return cut || isRepeatRefusal(action.error) ? 'earlier' : 'none';
  }

  return { state: getCutState(), amount: cut?.amount, cutPrice, isPending: action.isPending };
}

/** False in a shop without SMS, and until the shop's config has loaded. */
export function useIsSlashEnabled() {
  return useShopConfig().data?.signInMethods.includes('phone') ?? false;
}
