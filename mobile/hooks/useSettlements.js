import { confirmBankTransfer, describeTransferSearch, settleRefund } from '../lib/settlements';
import { useAction } from './useAction';
import { usePagedList } from './usePagedList';

const ORDER_KEYS = [['orders'], ['payments'], ['refunds'], ['ledger']];

/** Idle while `numberPrefix` is empty. */
export const useTransferSearch = (numberPrefix) =>
  usePagedList(numberPrefix && describeTransferSearch(numberPrefix), { staleTime: 0 });

export const useConfirmBankTransfer = () =>
  useAction(confirmBankTransfer, { invalidates: [...ORDER_KEYS, ['parcels']] });
export const useSettleRefund = () =>
  useAction(settleRefund, { invalidates: [...ORDER_KEYS, ['returns']] });
