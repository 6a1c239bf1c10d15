import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';

/** Returns the id of a new emulator project, and logs it for the index check of `npm test`. */
export function createProjectId() {
  const projectId = `demo-${randomUUID()}`;
  const logPath = process.env.FYEKA_PROJECT_LOG;
  if (logPath) appendFileSync(logPath, `${projectId}\n`);
  return projectId;
}
