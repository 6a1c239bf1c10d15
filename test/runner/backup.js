import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup } from '../../dev/lib/command.js';
import { clearProjectData } from '../../dev/lib/emulatorApi.js';
import { exportProjectData, importProjectData } from '../../dev/lib/savedData.js';

/** Backs up the dev project's documents and accounts, and restores them when the command exits. */
export async function preserveProjectData(basePort) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fyeka-backup-'));
  await exportProjectData(basePort, directory);

  addCleanup(async () => {
    await clearProjectData(basePort);
    await importProjectData(basePort, directory);
    await rm(directory, { recursive: true });
  });
}
