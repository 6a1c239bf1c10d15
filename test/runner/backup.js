import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanup } from '../../dev/lib/command.js';
import { clearProjectData, requestEmulator } from '../../dev/lib/emulatorApi.js';
import { getUrls, PROJECT_ID } from '../../dev/project.js';

/** Backs up the dev project's documents and accounts, and restores them when the command exits. */
export async function preserveProjectData(basePort) {
  const urls = getUrls(basePort);
  const firestoreUrl = `${urls.firestore}/emulator/v1/projects/${PROJECT_ID}`;
  const accountsUrl = `${urls.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  const database = `projects/${PROJECT_ID}/databases/(default)`;

  const directory = await mkdtemp(path.join(tmpdir(), 'fyeka-backup-'));
  await requestEmulator('POST', `${firestoreUrl}:export`, {
    database,
    export_directory: directory,
    export_name: 'backup',
  });
  const { users = [] } = await requestEmulator('GET', `${accountsUrl}:batchGet?maxResults=-1`);

  addCleanup(async () => {
    await clearProjectData(basePort);
    await requestEmulator('POST', `${firestoreUrl}:import`, {
      database,
      export_directory: path.join(directory, 'backup', 'backup.overall_export_metadata'),
    });
    if (users.length > 0) await requestEmulator('POST', `${accountsUrl}:batchCreate`, { users });
    await rm(directory, { recursive: true });
  });
}
