import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

// Searched first, because a shopper is waiting when one of these starts a cold instance.
const PRIORITY_FEATURE_NAMES = [
  'shop',
  'discovery',
  'media',
  'search',
  'productPage',
  'auth',
  'checkout',
  'payments',
];

const requireModule = createRequire(import.meta.url);
const featuresDirectory = path.join(import.meta.dirname, 'features');
const handlerPaths = [...new Set([...PRIORITY_FEATURE_NAMES, ...readdirSync(featuresDirectory)])]
  .map((featureName) => path.join(featuresDirectory, featureName, 'handlers.js'))
  .filter((filePath) => existsSync(filePath));

/** `kind` is the export of a features/<name>/handlers.js: 'callables', 'endpoints' or 'jobs'. */
const entriesByName = new Map();
let loadedFeatureCount = 0;

function loadNextFeature() {
  const handlerModule = requireModule(handlerPaths[loadedFeatureCount]);
  for (const kind of ['callables', 'endpoints', 'jobs']) {
    for (const [name, handler] of Object.entries(handlerModule[kind] ?? {})) {
      if (entriesByName.has(name)) throw new Error(`Two handlers are named "${name}".`);
      entriesByName.set(name, { kind, handler });
    }
  }
  loadedFeatureCount += 1;
}

/** Returns the handler `name` if it is of `kind`. Loads features only until one defines `name`. */
export function findHandler(kind, name) {
  while (!entriesByName.has(name) && loadedFeatureCount < handlerPaths.length) loadNextFeature();
  const entry = entriesByName.get(name);
  return entry?.kind === kind ? entry.handler : null;
}

/** Loads every feature, and returns the handlers of `kind` by name. */
export function collectHandlers(kind) {
  while (loadedFeatureCount < handlerPaths.length) loadNextFeature();
  // In the order of the features' names, so that the order of jobs does not depend on priorities.
  return Object.assign(
    {},
    ...handlerPaths.toSorted().map((filePath) => requireModule(filePath)[kind]),
  );
}
