export function createProvider(env) {
  return {
    methods: { mobile: { minAmount: 100, maxAmount: 3_000_000 } },
    start: async ({ reference }) => ({ providerRef: `provider-${reference}` }),
    status: async () => ({ status: 'pending' }),
    async readCallback({ headers, rawBody }) {
      if (headers['x-api-key'] !== env.PAYMENT_API_KEY) throw new Error('Invalid x-api-key.');
      return JSON.parse(rawBody);
    },
  };
}
