import { getUrls, PROJECT_ID } from '../project.js';

/** Sends an administrative request to an emulator's REST API and returns the parsed response. */
export async function requestEmulator(method, url, body) {
  const response = await fetch(url, {
    method,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text.trim() ? JSON.parse(text) : {};
}

/** Deletes every document and account of the dev project. */
export async function clearProjectData(basePort) {
  const urls = getUrls(basePort);
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await Promise.all([
    requestEmulator('DELETE', `${urls.firestore}/${projectPath}/databases/(default)/documents`),
    requestEmulator('DELETE', `${urls.auth}/${projectPath}/accounts`),
  ]);
}
