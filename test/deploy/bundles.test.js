import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import { exportProject } from '../../dev/lib/expo.js';

const PRODUCTION_SOURCE_PATTERN = /^\/(mobile|functions\/domain|node_modules)\//;

let outputDirectory;

before(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'fyeka-bundles-'));
  await exportProject(path.join(ROOT_DIRECTORY, 'mobile'), [
    ...['--platform', 'all', '--source-maps', '--output-dir', outputDirectory],
    // Neither step changes which modules a bundle holds.
    ...['--no-minify', '--no-bytecode'],
  ]);
});

after(() => rm(outputDirectory, { recursive: true }));

/** Returns the path, from the repository's root, of each file in the bundles of `platform`. */
async function listBundledFiles(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sources = [];
  for (const mapName of mapNames) {
    const sourceMap = JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8'));
    sources.push(...sourceMap.sources);
  }
  // The other sources are Metro's virtual modules.
  return sources.filter((source) => source.startsWith('/'));
}

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle holds the app, and nothing from dev/ or test/`, async () => {
    const filePaths = await listBundledFiles(platform);
    assert.ok(filePaths.includes('/mobile/index.js'));
    assert.ok(filePaths.includes('/mobile/app/_layout.jsx'));
    const otherPaths = filePaths.filter((filePath) => !PRODUCTION_SOURCE_PATTERN.test(filePath));
    assert.deepEqual(otherPaths, []);
  });
}
