import { MAX_CHOSEN_INTERESTS } from '@fyeka/domain/interests';
import { useQueryClient } from '@tanstack/react-query';

import { updateProfile } from '../lib/account';
import { reportError } from '../lib/errors';
import { patchProfile } from '../store/accountStore';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { RECOMMENDATIONS_KEY } from './useRecommendations';
import { useRequireAccount } from './useRequireAccount';

/** Gives the chosen category ids and `setInterest(categoryId, isChosen)`, which saves at once. */
export function useInterests() {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { uid, profile } = useAccount();
  const interests = profile?.interests ?? [];

  // Not a useAction: that would drop a second tap made while the first is being saved.
  async function saveInterests(nextInterests) {
    patchProfile({ interests: nextInterests });
    try {
      await updateProfile(uid, { interests: nextInterests });
      queryClient.invalidateQueries({ queryKey: RECOMMENDATIONS_KEY });
    } catch (error) {
      patchProfile({ interests });
      reportError(error);
    }
  }

  const setInterest = useRequireAccount((categoryId, isChosen) => {
    const others = interests.filter((id) => id !== categoryId);
    if (!isOnline) reportError({ reason: 'offline' });
    else if (!isChosen) saveInterests(others);
    else if (others.length < MAX_CHOSEN_INTERESTS) saveInterests([...others, categoryId]);
    else reportError({ reason: 'tooManyInterests', maxCount: MAX_CHOSEN_INTERESTS });
  });

  return { interests, setInterest };
}
