import { BURST_OPTIONS } from '../../core/callable.js';
import { cancelUnpaidOrders } from './cancelUnpaidOrders.js';
import { checkPendingPayments } from './checkPendingPayments.js';
import { confirmBankTransfer } from './confirmBankTransfer.js';
import { handlePaymentWebhook } from './paymentWebhook.js';
import { retryPayment } from './retryPayment.js';
import { confirmBankTransferSchema, retryPaymentSchema } from './schemas.js';

export const callables = {
  retryPayment: { roles: ['shopper'], schema: retryPaymentSchema, run: retryPayment },
  confirmBankTransfer: {
    roles: ['admin'],
    schema: confirmBankTransferSchema,
    run: confirmBankTransfer,
  },
};

export const endpoints = {
  paymentWebhook: { run: handlePaymentWebhook, options: BURST_OPTIONS },
};

export const jobs = {
  checkPendingPayments: { schedule: 'every 1 minutes', run: checkPendingPayments },
  cancelUnpaidOrders: { schedule: 'every 5 minutes', run: cancelUnpaidOrders },
};
