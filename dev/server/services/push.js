/** The server writes the inbox item itself, so the local PushService only logs the delivery. */
export function createLocalPushService({ log }) {
  return {
    async send(profileId, message) {
      log(`Push to ${profileId}: ${JSON.stringify(message)}`);
    },
  };
}
