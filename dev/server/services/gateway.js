import { createHmac } from 'node:crypto';

const COLLECTION = 'devPayments';
const SIGNATURE_HEADER = 'x-dev-signature';
const SIGNING_KEY = 'dev-gateway-key';

function signBody(body) {
  return createHmac('sha256', SIGNING_KEY).update(body).digest('hex');
}

export async function getGatewayPayment(db, reference) {
  return (await db.collection(COLLECTION).doc(reference).get()).data();
}

/** Returns the payments that await a result, newest first. */
export async function listPendingPayments(db) {
  const snapshot = await db.collection(COLLECTION).where('status', '==', 'pending').get();
  return snapshot.docs
    .map((document) => document.data())
    .sort((first, second) => second.startedAt - first.startedAt);
}

/** Returns a PaymentGateway whose payments stay pending until `recordPaymentResult` is called. */
export function createDevGateway({ db, clock, deskUrl }) {
  return {
    methods: {
      mobile: { minAmount: 100, maxAmount: 5_000_000 },
      card: { minAmount: 1000, maxAmount: 50_000_000 },
    },

    async start({ reference, amount, method, payer }) {
      const payment = {
        id: reference,
        amount,
        method,
        payer,
        status: 'pending',
        startedAt: clock.getTime(),
      };
      await db.collection(COLLECTION).doc(reference).set(payment);
      const redirect = method === 'card' ? { redirectUrl: `${deskUrl}/card/${reference}` } : {};
      return { providerRef: `DEV-${reference}`, ...redirect };
    },

    async readCallback({ headers, rawBody }) {
      if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) {
        throw new Error(`The ${SIGNATURE_HEADER} header does not match the request body.`);
      }
      const { reference, status, amount } = JSON.parse(rawBody);
      return { reference, result: { status, amount }, reply: { body: { received: true } } };
    },

    async status({ reference }) {
      const payment = await getGatewayPayment(db, reference);
      return payment ? { status: payment.status, amount: payment.amount } : { status: 'pending' };
    },
  };
}

/** Records `status` ('paid' or 'failed') at the gateway, and returns the payment. */
export async function recordPaymentResult(db, reference, status) {
  await db.collection(COLLECTION).doc(reference).update({ status });
  return getGatewayPayment(db, reference);
}

/** Posts the signed result of `payment` to the server's webhook, as a provider does. */
export async function sendPaymentCallback(functionsUrl, { id, status, amount }) {
  const body = JSON.stringify({ reference: id, status, amount });
  const response = await fetch(`${functionsUrl}/paymentWebhook`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: signBody(body) },
    body,
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`paymentWebhook returned ${response.status}: ${reply}`);
}
