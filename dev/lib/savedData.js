import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getUrls, PROJECT_ID } from '../project.js';
import { requestEmulator } from './emulatorApi.js';

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Replaces `directory` with the dev project's documents and accounts, in the CLI's export format. */
export async function exportProjectData(basePort, directory) {
  await requestEmulator('POST', `${getUrls(basePort).hub}/_admin/export`, { path: directory });
}

/**
 * Loads the export in `directory`, if there is one, into the dev project. The CLI's --import would
 * load it into every project, including the empty ones that tests create.
 */
export async function importProjectData(basePort, directory) {
  const metadataPath = path.join(directory, 'firebase-export-metadata.json');
  if (!existsSync(metadataPath)) return;
  const { firestore, auth } = await readJson(metadataPath);
  const urls = getUrls(basePort);

  await requestEmulator('POST', `${urls.firestore}/emulator/v1/projects/${PROJECT_ID}:import`, {
    database: `projects/${PROJECT_ID}/databases/(default)`,
    export_directory: path.join(directory, firestore.metadata_file),
  });
  const { users = [] } = await readJson(path.join(directory, auth.path, 'accounts.json'));
  if (users.length === 0) return;
  const accountsUrl = `${urls.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  await requestEmulator('POST', `${accountsUrl}:batchCreate`, { users });
}
