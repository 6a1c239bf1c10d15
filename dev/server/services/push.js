/** The server writes the inbox item itself, so the local PushService only logs each delivery. */
export function createLocalPushService({ log }) {
  return {
    async send(profileId, { title, body, devices }) {
      if (devices.length > 0) log(`Push to ${profileId}: ${JSON.stringify({ title, body })}`);
    },
  };
}
