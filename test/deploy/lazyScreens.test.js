import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
  readSource,
} from '../support/sourceFiles.js';

const RELATIVE_IMPORT = /(?:from |import |require\()'(\.[^']+)'/g;

const getAppPath = (...segments) => path.join(ROOT_DIRECTORY, 'mobile', ...segments);

const readFiles = (filePaths) => filePaths.map(readProjectFile).join('\n');

/** Returns `entryPaths` and every app module that they import statically. */
function listImportedModules(entryPaths) {
  const modulePaths = new Set(entryPaths);
  for (const modulePath of modulePaths) {
    for (const specifier of listCaptures(readProjectFile(modulePath), [RELATIVE_IMPORT])) {
      const basePath = path.resolve(path.dirname(modulePath), specifier);
      const importedPath = [`${basePath}.js`, `${basePath}.jsx`].find(existsSync);
      if (importedPath) modulePaths.add(importedPath);
    }
  }
  return [...modulePaths];
}

function listTextNamespaces(filePaths) {
  return filePaths.flatMap((filePath) => Object.keys(JSON.parse(readProjectFile(filePath))));
}

for (const [factoryName, fileName] of [
  ['createPrefetchedScreen', 'prefetchedScreens.js'],
  ['createOnDemandScreen', 'onDemandScreens.js'],
]) {
  test(`${fileName} lists exactly the screens that routes pass to ${factoryName}`, () => {
    const factoryCall = new RegExp(`${factoryName}\\('(\\w+)'`, 'g');
    const routeNames = listCaptures(readSource(['mobile/app']), [factoryCall]);
    const loaderSource = readProjectFile(getAppPath('components/app', fileName));
    const listedNames = listCaptures(loaderSource, [/(\w+): \(\) =>/g]);
    assert.deepEqual(new Set(routeNames), new Set(listedNames));
  });
}

test('only on-demand screens use on-demand text', () => {
  const localePaths = listProjectFiles('mobile/locales/en', /\.json$/);
  const eagerNamespaces = listTextNamespaces(
    localePaths.filter((localePath) => !localePath.includes('onDemand')),
  );
  const onDemandNamespaces = listTextNamespaces(localePaths).filter(
    (namespace) => !eagerNamespaces.includes(namespace),
  );
  const shopperModules = listImportedModules([
    getAppPath('index.js'),
    getAppPath('components/app/prefetchedScreens.js'),
    ...listProjectFiles('mobile/app', /\.jsx?$/),
  ]);

  const usedNamespaces = listCaptures(readFiles(shopperModules), [/['`](\w+)\.[\w$]/g]);

  assert.ok(usedNamespaces.includes('checkout'));
  assert.deepEqual(
    usedNamespaces.filter((namespace) => onDemandNamespaces.includes(namespace)),
    [],
  );
});
