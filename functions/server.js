import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { invokeCallable } from './core/callable.js';
import { DEFAULT_CONFIG } from './core/config.js';
import { createContext } from './core/context.js';
import { createKeyedQueue } from './core/keyedQueue.js';
import { collectHandlers, findHandler } from './featureLoader.js';

/**
 * Creates one server instance, independent of how it is hosted.
 * @param {object} options
 * @param {import('./services/interfaces.js').Services} options.services
 * @param {object} options.config Overrides of DEFAULT_CONFIG.
 * @param {import('firebase-admin/app').App} [options.app]
 */
export function createServer({ services, config, app = initializeApp() }) {
  const dependencies = {
    db: getFirestore(app),
    auth: getAuth(app),
    services,
    config: { ...DEFAULT_CONFIG, ...config },
    queue: createKeyedQueue(),
    instanceCache: new Map(),
  };

  /** @param {{ uid?: string, ip?: string }} identity */
  async function call(name, rawInput, identity = {}) {
    const callable = findHandler('callables', name);
    if (!callable) throw new Error(`No callable is named "${name}".`);
    return (await invokeCallable(dependencies, { name, callable, rawInput, identity })) ?? {};
  }

  // An endpoint calls createContext itself if it needs one, which costs a document read.
  function handleRequest(name, request, response) {
    return findHandler('endpoints', name).run(dependencies, request, response);
  }

  async function runJob(name) {
    return findHandler('jobs', name).run(await createContext(dependencies));
  }

  async function runJobs() {
    const results = {};
    for (const name of Object.keys(collectHandlers('jobs'))) results[name] = await runJob(name);
    return results;
  }

  return { ...dependencies, call, handleRequest, runJob, runJobs };
}
