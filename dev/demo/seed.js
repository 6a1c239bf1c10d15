// Fills the dev project with the demo shop by running each of steps/ in order. Run by dev/start.js.
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { addCleanup, runCommand } from '../lib/command.js';
import { getBasePort } from '../lib/environment.js';
import { DEFAULT_BASE_PORT } from '../ports.js';
import { getUrls } from '../project.js';
import { readDevState, updateDevState } from '../server/state.js';
import { createDemoContext } from './demoContext.js';
import { connectDevShop } from './devShop.js';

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
  const shop = connectDevShop(getUrls(getBasePort(DEFAULT_BASE_PORT)));
  const progressReference = shop.db.doc(PROGRESS_PATH);
  const progress = await progressReference.get();
  if (progress.exists) {
    // Catches up on the time that the shop was stopped, so that today's deals are live at once.
    shop.clock.offsetMs = (await readDevState(shop.db)).clockOffsetMs;
    await shop.runJobs();
    return progress.get('isComplete') ? 0 : 1;
  }

  await progressReference.set({ isComplete: false });
  await updateDevState(shop.db, { isSchedulerEnabled: false });
  addCleanup(() =>
    updateDevState(shop.db, {
      clockOffsetMs: 0,
      isSchedulerEnabled: true,
      datasetId: randomUUID(),
    }),
  );
  const isComplete = await runSteps(createDemoContext(shop));
  await progressReference.set({ isComplete });
  return isComplete ? 0 : 1;
});
