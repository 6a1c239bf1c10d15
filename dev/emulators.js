// `npm run emulators`: keeps an empty emulator set running for repeated test runs.
import { runCommand, waitForInterrupt } from './lib/command.js';
import { startEmulators } from './lib/emulators.js';
import { getBasePort, TEST_BASE_PORT } from './lib/environment.js';

runCommand(async () => {
  const basePort = getBasePort(TEST_BASE_PORT);
  await startEmulators({ basePort });
  console.log(`The emulators are ready. Run: FYEKA_BASE_PORT=${basePort} npm test -- <paths>`);
  await waitForInterrupt();
});
