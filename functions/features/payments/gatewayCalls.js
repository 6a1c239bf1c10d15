import { normalizeCode } from '@fyeka/domain/text';
import * as logger from 'firebase-functions/logger';
import { TimeoutError } from 'p-timeout';
import { awaitProvider } from '../../core/providerCall.js';
import { runOrderTransaction } from '../orders/runOrderTransaction.js';
import { recordMoneyReceived, recordPaymentFailure } from './paymentOutcome.js';
import { gatewayResultSchema, gatewayStartSchema } from './schemas.js';

const MAX_RAW_LENGTH = 20_000;

/** Applies an authenticated gateway result to `payment`. Safe to repeat. */
export async function applyGatewayResult(context, payment, gatewayResult) {
  const { status, amount, raw = null } = gatewayResultSchema.parse(gatewayResult);
  if (status === 'pending') return;

  await runOrderTransaction(context, { orderId: payment.orderId }, async (transaction) => {
    if (status === 'paid') await recordMoneyReceived(transaction, payment.id, amount);
    else await recordPaymentFailure(transaction, payment.id, 'declined');

    if (transaction.hasWrites) {
      transaction.set(`paymentRecords/${payment.id}`, {
        profileId: payment.profileId,
        raw: JSON.stringify(raw).slice(0, MAX_RAW_LENGTH),
      });
    }
    const { nextCheckAt } = await transaction.get(`payments/${payment.id}`);
    if (nextCheckAt !== null) transaction.update(`payments/${payment.id}`, { nextCheckAt: null });
  });
}

/** Queries the status of `payment` at the gateway, and applies the result. */
export async function checkGatewayStatus(context, payment) {
  const { config, services } = context;
  const identity = { reference: payment.id, providerRef: payment.providerRef };
  const result = await awaitProvider(config, services.gateway.status(identity));
  await applyGatewayResult(context, payment, result);
}

async function handleStartError(context, payment, error) {
  logger.error(`PaymentGateway.start failed for payment ${payment.id}.`, error);
  // After a timeout the PIN prompt may still arrive, so the payment stays pending.
  if (error instanceof TimeoutError) return;
  // `nextCheckAt` stays set, so money that arrives in spite of the error is still found.
  await runOrderTransaction(
    context,
    { orderId: payment.orderId, movesStock: false },
    (transaction) => recordPaymentFailure(transaction, payment.id, 'notStarted'),
  );
}

/** Starts the caller's `payment` at the gateway. Call it once, after the payment is committed. */
export async function startGatewayPayment(context, payment) {
  const { caller, config, db, services } = context;
  const request = {
    reference: payment.id,
    amount: payment.amount,
    method: payment.method,
    payer: { name: caller.name, phone: payment.payerPhone ?? caller.phone, email: caller.email },
  };

  let started;
  try {
    started = await awaitProvider(config, services.gateway.start(request));
  } catch (error) {
    await handleStartError(context, payment, error);
    return;
  }
  // A malformed answer throws here and leaves the payment pending, since it may have started.
  const { providerRef, redirectUrl = null } = gatewayStartSchema.parse(started);
  // The operator's order search matches this form.
  const providerRefKey = normalizeCode(providerRef);
  await db.doc(`payments/${payment.id}`).update({ providerRef, providerRefKey, redirectUrl });
}
