import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';

const getAppPath = (...segments) => path.join(ROOT_DIRECTORY, 'mobile', ...segments);

function listFiles(directory) {
  return readdirSync(getAppPath(directory), { recursive: true })
    .filter((filePath) => path.extname(filePath) !== '')
    .map((filePath) => getAppPath(directory, filePath));
}

function listMatches(filePaths, pattern) {
  return filePaths.flatMap((filePath) =>
    Array.from(readFileSync(filePath, 'utf8').matchAll(pattern), ([, match]) => match),
  );
}

/** Returns `entryPaths` and every app module that they import statically. */
function listImportedModules(entryPaths) {
  const modulePaths = new Set(entryPaths);
  for (const modulePath of modulePaths) {
    for (const specifier of listMatches([modulePath], /(?:from |import |require\()'(\.[^']+)'/g)) {
      const basePath = path.resolve(path.dirname(modulePath), specifier);
      const importedPath = [`${basePath}.js`, `${basePath}.jsx`].find(existsSync);
      if (importedPath) modulePaths.add(importedPath);
    }
  }
  return [...modulePaths];
}

function listTextNamespaces(filePaths) {
  return filePaths.flatMap((filePath) => Object.keys(JSON.parse(readFileSync(filePath))));
}

for (const [factoryName, fileName] of [
  ['createPrefetchedScreen', 'prefetchedScreens.js'],
  ['createOnDemandScreen', 'onDemandScreens.js'],
]) {
  test(`${fileName} lists exactly the screens that routes pass to ${factoryName}`, () => {
    const routeNames = listMatches(listFiles('app'), new RegExp(`${factoryName}\\('(\\w+)'`, 'g'));
    const listedNames = listMatches([getAppPath('components/app', fileName)], /(\w+): \(\) =>/g);
    assert.deepEqual(new Set(routeNames), new Set(listedNames));
  });
}

test('only on-demand screens use on-demand text', () => {
  const localePaths = listFiles('locales/en');
  const eagerNamespaces = listTextNamespaces(
    localePaths.filter((localePath) => !localePath.includes('onDemand')),
  );
  const onDemandNamespaces = listTextNamespaces(localePaths).filter(
    (namespace) => !eagerNamespaces.includes(namespace),
  );
  const shopperModules = listImportedModules([
    getAppPath('index.js'),
    getAppPath('components/app/prefetchedScreens.js'),
    ...listFiles('app'),
  ]);

  const usedNamespaces = listMatches(shopperModules, /['`](\w+)\.[\w$]/g);

  assert.ok(usedNamespaces.includes('checkout'));
  assert.deepEqual(
    usedNamespaces.filter((namespace) => onDemandNamespaces.includes(namespace)),
    [],
  );
});
