import {
  describePayouts,
  describeStatement,
  failPayout,
  recordRepayment,
  requestPayout,
  settlePayout,
} from '../lib/payouts';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { usePagedList } from './usePagedList';

const ACTION_OPTIONS = { invalidates: [['payouts'], ['ledger'], ['storeBalances']] };

/** The account's payouts: those of `storeId`, or as an earner if it is null. */
export function usePayouts(storeId, options) {
  const { uid } = useAccount();
  return usePagedList(describePayouts(uid, storeId), options);
}

export const useStatement = (storeId) => usePagedList(describeStatement(storeId));

export const useRequestPayout = () => useAction(requestPayout, ACTION_OPTIONS);
export const useSettlePayout = () => useAction(settlePayout, ACTION_OPTIONS);
export const useFailPayout = () => useAction(failPayout, ACTION_OPTIONS);
export const useRecordRepayment = () => useAction(recordRepayment, ACTION_OPTIONS);
