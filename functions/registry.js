import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const requireModule = createRequire(import.meta.url);
const featuresDirectory = path.join(import.meta.dirname, 'features');

const handlerModules = readdirSync(featuresDirectory)
  .map((featureName) => path.join(featuresDirectory, featureName, 'handlers.js'))
  .filter((filePath) => existsSync(filePath))
  .map((filePath) => requireModule(filePath));

function collectHandlers(exportName) {
  const handlers = {};
  for (const handlerModule of handlerModules) {
    for (const [name, handler] of Object.entries(handlerModule[exportName] ?? {})) {
      if (name in handlers) throw new Error(`Two features define "${name}" in ${exportName}.`);
      handlers[name] = handler;
    }
  }
  return handlers;
}

// Each features/<name>/handlers.js may export any of these three objects.
export const callables = collectHandlers('callables');
export const endpoints = collectHandlers('endpoints');
export const jobs = collectHandlers('jobs');
