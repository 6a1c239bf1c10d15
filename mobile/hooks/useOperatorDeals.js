import { listOperatorDeals, saveFlashSale, saveVoucher, stopDeal } from '../lib/deals';
import { useAction } from './useAction';
import { usePagedCall } from './usePagedCall';

const ACTION_OPTIONS = { invalidates: [['deals'], ['products']] };

export function useOperatorDeals(type, status) {
  return usePagedCall(
    ['deals', 'operator', type, status],
    (cursor) => listOperatorDeals({ type, status, cursor }),
    { staleTime: 0 },
  );
}

export const useSaveFlashSale = () => useAction(saveFlashSale, ACTION_OPTIONS);
export const useSaveVoucher = () => useAction(saveVoucher, ACTION_OPTIONS);
export const useStopDeal = (onSuccess) => useAction(stopDeal, { ...ACTION_OPTIONS, onSuccess });
