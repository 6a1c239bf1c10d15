import {
  appealReturn,
  decideDispute,
  decideReturn,
  describeOrderReturns,
  describeSellerReturns,
  receiveReturn,
  requestReturn,
  withdrawReturn,
} from '../lib/returns';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useLiveList } from './useLiveList';
import { usePagedList } from './usePagedList';

const RETURN_KEYS = [['returns']];
const RECEIPT_KEYS = [
  ...RETURN_KEYS,
  ['refunds'],
  ['parcels'],
  ['products'],
  ['storeBalances'],
  ['ledger'],
];

/** A live query for the returns of the buyer's `parcel`. An order's parcels share one listener. */
export function useParcelReturns({ id, orderId, profileId }) {
  return useLiveList(describeOrderReturns(profileId, orderId), {
    select: (returnRequests) => returnRequests.filter(({ parcelId }) => parcelId === id),
  });
}

export function useSellerReturns(tab) {
  const { uid } = useAccount();
  return usePagedList(uid && describeSellerReturns(uid, tab), { staleTime: 0 });
}

export const useRequestReturn = () => useAction(requestReturn, { invalidates: RETURN_KEYS });
export const useWithdrawReturn = () => useAction(withdrawReturn, { invalidates: RETURN_KEYS });
export const useAppealReturn = () => useAction(appealReturn, { invalidates: RETURN_KEYS });
export const useDecideReturn = () => useAction(decideReturn, { invalidates: RETURN_KEYS });
export const useReceiveReturn = () => useAction(receiveReturn, { invalidates: RECEIPT_KEYS });
export const useDecideDispute = () => useAction(decideDispute, { invalidates: RECEIPT_KEYS });
