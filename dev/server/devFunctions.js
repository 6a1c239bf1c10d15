import { MINUTE_MS } from '@fyeka/domain/time';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { createCloudFunctions } from '../../functions/cloudFunctions.js';
import { createDeskApp } from './desk/deskApp.js';
import { createDevServer } from './devServer.js';
import { readDevState } from './state.js';

const SCHEDULER_INTERVAL_MS = MINUTE_MS;

/** Returns a function that applies the stored dev state to `server` and resolves to that state. */
function createStateLoader(server) {
  let datasetId = null;
  return async () => {
    const state = await readDevState(server.db);
    server.services.clock.offsetMs = state.clockOffsetMs;
    if (state.datasetId !== datasetId) server.instanceCache.clear();
    datasetId = state.datasetId;
    return state;
  };
}

/** Schedules do not fire on the emulator, so a timer runs every job. */
function startScheduler(server, loadState) {
  async function runEnabledJobs() {
    const { isSchedulerEnabled } = await loadState();
    if (isSchedulerEnabled) await server.runJobs();
  }
  setInterval(() => runEnabledJobs().catch(console.error), SCHEDULER_INTERVAL_MS).unref();
}

/** Returns the production functions, running on the stand-ins, and the dev desk. */
export function createDevFunctions() {
  const server = createDevServer({ app: initializeApp(), log: console.log });
  const loadState = createStateLoader(server);
  const wrapWithState =
    (operation) =>
    async (...args) => {
      await loadState();
      return operation(...args);
    };
  startScheduler(server, loadState);

  return {
    ...createCloudFunctions({
      ...server,
      call: wrapWithState(server.call),
      handleRequest: wrapWithState(server.handleRequest),
      runJob: wrapWithState(server.runJob),
    }),
    devDesk: onRequest({ region: server.config.region }, wrapWithState(createDeskApp(server))),
  };
}
