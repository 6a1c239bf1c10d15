import { startEmulators } from '../../dev/lib/emulators.js';
import { CommandError } from '../../dev/lib/environment.js';
import { isPortInUse } from '../../dev/lib/processes.js';
import { waitForServerReload } from '../../dev/lib/serverReload.js';
import { getPorts } from '../../dev/ports.js';
import { preserveProjectData } from './backup.js';

/** A running server is reused only when FYEKA_BASE_PORT names its set explicitly. */
async function canReuse(port) {
  return Boolean(process.env.FYEKA_BASE_PORT) && isPortInUse(port);
}

/** Starts the emulators on `basePort`, or reuses those that are running there. */
export async function ensureEmulators({ basePort, withFunctions }) {
  const ports = getPorts(basePort);
  if (!(await canReuse(ports.firestore))) {
    await startEmulators({ basePort, withFunctions });
    return;
  }
  if (!withFunctions) return;

  if (!(await isPortInUse(ports.functions))) {
    throw new CommandError(
      'The running emulators lack Functions: restart them with `npm run emulators -- --functions`.',
    );
  }
  await waitForServerReload(basePort);
  // Tests that go through the Functions emulator share its project with the dev shop.
  await preserveProjectData(basePort);
}

/** Serves a web export on the app's port, or reuses the app server that is running there. */
export async function ensureAppServer(basePort) {
  const port = getPorts(basePort).app;
  if (await canReuse(port)) return;
  const { serveWebExport } = await import('./webApp.js');
  await serveWebExport(port);
}
