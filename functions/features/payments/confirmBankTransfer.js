import { createRefusal } from '../../core/refusal.js';
import { getBankReferencePath } from '../ledger/bankReferences.js';
import { loadOrder } from '../orders/orderState.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';
import { createPayment } from './createPayment.js';
import { recordMoneyReceived } from './paymentOutcome.js';

/** Records a transfer seen on the bank statement. `refundCause` is set if it cannot confirm. */
export function confirmBankTransfer(context, { orderId, amount, bankReference }) {
  const isAccessible = (order) => order.paymentMethod === 'bank';
  const referencePath = getBankReferencePath(bankReference);

  return runOrderTransaction(context, { orderId, isAccessible }, async (transaction) => {
    if (await transaction.get(referencePath)) {
      throw createRefusal('bankReferenceUsed', { field: 'bankReference' });
    }
    const { payment: lastPayment } = await loadOrder(transaction, orderId);
    // Each transfer is its own payment.
    const payment =
      lastPayment.status === 'pending' ? lastPayment : createPayment(transaction, lastPayment);

    transaction.create(referencePath, { paymentId: payment.id });
    transaction.update(`payments/${payment.id}`, { providerRef: bankReference });
    return { refundCause: await recordMoneyReceived(transaction, payment.id, amount) };
  });
}
