import { isGatewayMethod } from '@fyeka/domain/paymentMethods';
import * as logger from 'firebase-functions/logger';
import { createContext } from '../../core/context.js';
import { getDocuments } from '../../core/documents.js';
import { awaitProvider } from '../../core/providerCall.js';
import { idSchema } from '../../core/schemas.js';
import { applyGatewayResult, checkGatewayStatus } from './gatewayCalls.js';

async function authenticateCallback({ config, services }, request) {
  try {
    return await awaitProvider(config, services.gateway.readCallback(request));
  } catch (error) {
    logger.warn(`PaymentGateway.readCallback rejected a request: ${error.message}`);
    return null;
  }
}

/** Answers 5xx unless the result is recorded, which makes the provider send the callback again. */
export async function handlePaymentWebhook(dependencies, request, response) {
  if (!dependencies.services.gateway) return response.sendStatus(404);
  const callback = await authenticateCallback(dependencies, request);
  if (!callback) return response.sendStatus(401);
  if (!idSchema.safeParse(callback.reference).success) return response.sendStatus(404);

  const [context, [payment]] = await Promise.all([
    createContext(dependencies),
    getDocuments(dependencies.db, [`payments/${callback.reference}`]),
  ]);
  if (!isGatewayMethod(payment?.method)) return response.sendStatus(404);

  try {
    if (callback.result) await applyGatewayResult(context, payment, callback.result);
    else await checkGatewayStatus(context, payment);
  } catch (error) {
    logger.error(`Failed to apply the callback of payment ${payment.id}.`, error);
    return response.sendStatus(error.code === 'unavailable' ? 503 : 500);
  }
  return response.status(callback.reply?.status ?? 200).send(callback.reply?.body);
}
