// In-memory services. A test may replace any method to make a provider fail or hang.

export const CALLBACK_HEADERS = { 'x-test-signature': 'valid' };

/** Noon on 10 March 2027, East Africa Time. */
const START_TIME = Date.UTC(2027, 2, 10, 9);

function createFrozenClock() {
  let time = START_TIME;
  return {
    getTime: () => time,
    setTime: (timestamp) => {
      time = timestamp;
    },
    advanceTime: (durationMs) => {
      time += durationMs;
    },
  };
}

function createRecordingSender(createMessage) {
  const sentMessages = [];
  return {
    sentMessages,
    async send(...parameters) {
      sentMessages.push(createMessage(...parameters));
    },
  };
}

function createRecordingGateway() {
  const startedPayments = [];
  const resultsByReference = new Map();
  const amountRange = { minAmount: 100, maxAmount: 50_000_000 };
  return {
    startedPayments,
    resultsByReference,
    methods: { mobile: amountRange, card: amountRange },
    async start(request) {
      startedPayments.push(request);
      return { providerRef: `provider-${request.reference}` };
    },
    async readCallback({ headers, body }) {
      if (headers['x-test-signature'] !== 'valid') throw new Error('Invalid x-test-signature.');
      return body;
    },
    async status({ reference }) {
      return resultsByReference.get(reference) ?? { status: 'pending' };
    },
  };
}

export function createTestServices() {
  return {
    clock: createFrozenClock(),
    sms: createRecordingSender((to, body) => ({ to, body })),
    mail: createRecordingSender((to, subject, body) => ({ to, subject, body })),
    push: createRecordingSender((profileId, message) => ({ profileId, ...message })),
    gateway: createRecordingGateway(),
  };
}
