import { describeCommissions, getEarnerSummary, joinEarningProgramme } from '../lib/earning';
import { patchProfile } from '../store/accountStore';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { usePagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';

export function useJoinEarningProgramme() {
  return useAction(joinEarningProgramme, { onSuccess: ({ roles }) => patchProfile({ roles }) });
}

export function useEarnerSummary() {
  const { uid } = useAccount();
  return useServerQuery(['commissions', 'summary', uid], getEarnerSummary);
}

export function useCommissions() {
  const { uid } = useAccount();
  return usePagedList(describeCommissions(uid));
}
