import { DAY_MS } from '@fyeka/domain/time';
import { processDocuments } from '../../core/documents.js';
import { runTransaction } from '../../core/transaction.js';
import { checkGatewayStatus } from './gatewayCalls.js';

export const GATEWAY_CONCURRENCY = 10;
const MAX_CHECK_AGE_MS = 2 * DAY_MS;

// The interval doubles with the payment's age.
function scheduleNextCheck(context, paymentId) {
  const path = `payments/${paymentId}`;
  return runTransaction(
    context,
    async (transaction) => {
      const payment = await transaction.get(path);
      if (payment.nextCheckAt === null) return;
      const ageMs = context.now - payment.createdAt;
      transaction.update(path, {
        nextCheckAt: ageMs < MAX_CHECK_AGE_MS ? context.now + ageMs : null,
      });
    },
    { queueKeys: [path] },
  );
}

/** Polls the gateway for payments whose callback has not arrived. */
export function checkPendingPayments(context) {
  const query = context.db.collection('payments').where('nextCheckAt', '<=', context.now);
  async function checkPayment(payment) {
    try {
      await checkGatewayStatus(context, payment);
    } finally {
      // Only after the check, so that a run that crashes leaves the payment due.
      await scheduleNextCheck(context, payment.id);
    }
  }
  return processDocuments(query, checkPayment, { concurrency: GATEWAY_CONCURRENCY });
}
