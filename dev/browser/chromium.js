import { findChromium } from '../lib/prerequisites.js';

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      // Limits the browser to loopback. Playwright's route() would also turn the HTTP cache off.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--no-proxy-server',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
