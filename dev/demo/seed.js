// Fills the dev project with the demo shop by running each of steps/ in order. Run by dev/start.js.
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { initializeApp } from 'firebase-admin/app';
import { addCleanup, runCommand } from '../lib/command.js';
import { PROJECT_ID } from '../project.js';
import { createDevServer } from '../server/devServer.js';
import { updateDevState } from '../server/state.js';
import { createDemoContext } from './demoContext.js';

const STEPS_URL = new URL('steps/', import.meta.url);
const PROGRESS_PATH = 'devState/demo';

/** Returns whether every step succeeded. A failed step does not stop the later ones. */
async function runSteps(demo) {
  let isComplete = true;
  const fileNames = readdirSync(STEPS_URL).filter((name) => /^\d\d-.+\.js$/.test(name));
  for (const fileName of fileNames.sort()) {
    console.log(`[demo] ${fileName}`);
    try {
      const { seedDemoData } = await import(new URL(fileName, STEPS_URL));
      await seedDemoData(demo);
    } catch (error) {
      console.error(`[demo] ${fileName} failed:`, error);
      isComplete = false;
    }
  }
  return isComplete;
}

runCommand(async () => {
  const server = createDevServer({ app: initializeApp({ projectId: PROJECT_ID }) });
  const progressReference = server.db.doc(PROGRESS_PATH);
  const progress = await progressReference.get();
  if (progress.exists) return progress.get('isComplete') ? 0 : 1;

  await progressReference.set({ isComplete: false });
  await updateDevState(server.db, { isSchedulerEnabled: false });
  addCleanup(() =>
    updateDevState(server.db, {
      clockOffsetMs: 0,
      isSchedulerEnabled: true,
      datasetId: randomUUID(),
    }),
  );
  const isComplete = await runSteps(createDemoContext(server));
  await progressReference.set({ isComplete });
  return isComplete ? 0 : 1;
});
