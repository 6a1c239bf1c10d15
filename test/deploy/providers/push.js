export function createProvider() {
  return {
    async send(profileId, message) {
      process.send({ provider: 'push', profileId, message });
    },
  };
}
