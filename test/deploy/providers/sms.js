export function createProvider(env) {
  if (!env.SMS_API_KEY) throw new Error('SMS_API_KEY is required.');
  return {
    async send(to, body) {
      process.send({ provider: 'sms', to, body });
    },
  };
}
