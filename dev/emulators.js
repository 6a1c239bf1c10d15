// `npm run emulators -- [--functions]`: keeps an empty emulator set running for repeated test runs.
import { parseArgs } from 'node:util';
import { runCommand, waitForInterrupt } from './lib/command.js';
import { startEmulators } from './lib/emulators.js';
import { getBasePort, TEST_BASE_PORT } from './lib/environment.js';
import { reloadServerOnChange } from './lib/serverReload.js';

runCommand(async () => {
  const { values } = parseArgs({ options: { functions: { type: 'boolean' } } });
  const basePort = getBasePort(TEST_BASE_PORT);
  await startEmulators({ basePort, withFunctions: values.functions });
  if (values.functions) reloadServerOnChange();
  console.log(`The emulators are ready. Run: FYEKA_BASE_PORT=${basePort} npm test -- <paths>`);
  await waitForInterrupt();
});
