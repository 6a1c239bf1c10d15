import { getPrefixFilters } from './prefixFilters';
import { callServer } from './server';

/** Matches bank orders in any status, because a transfer can arrive late or twice. */
export const describeTransferSearch = (numberPrefix) => ({
  collection: 'orders',
  where: [['paymentMethod', '==', 'bank'], ...getPrefixFilters('number', numberPrefix)],
  orderBy: [['number', 'asc']],
});

export const confirmBankTransfer = (input) => callServer('confirmBankTransfer', input);
export const settleRefund = (input) => callServer('settleRefund', input);
