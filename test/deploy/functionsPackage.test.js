import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { DEDICATED_CALL_NAMES } from '@fyeka/domain/callPaths';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import { callables } from '../../functions/registry.js';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const PROJECT_ID = 'demo-deploy';
const IGNORED_NAME_PATTERN = /^(node_modules$|\.env)|\.local$/;
const PACKAGE_IMPORT_PATTERN = /(?:from |import\()'((?:@[\w-]+\/)?\w[\w.-]*)[/']/g;

let uploadDirectory;
let sourceFiles;

before(async () => {
  uploadDirectory = await mkdtemp(path.join(tmpdir(), 'fyeka-functions-'));
  await cp(SOURCE_DIRECTORY, uploadDirectory, {
    recursive: true,
    filter: (filePath) => !IGNORED_NAME_PATTERN.test(path.basename(filePath)),
  });
  const fileNames = await readdir(uploadDirectory, { recursive: true });
  sourceFiles = fileNames.filter((fileName) => fileName.endsWith('.js'));
  await execa('npm', ['ci', '--omit=dev', '--prefer-offline'], { cwd: uploadDirectory });
});

after(() => rm(uploadDirectory, { recursive: true }));

async function readJson(...pathSegments) {
  return JSON.parse(await readFile(path.join(...pathSegments), 'utf8'));
}

/** Lists the functions as `firebase deploy` does: with no setting or secret in the environment. */
async function discoverFunctions({ sharedSettings = '', projectSettings = '' } = {}) {
  await writeFile(path.join(uploadDirectory, '.env'), sharedSettings);
  await writeFile(path.join(uploadDirectory, `.env.${PROJECT_ID}`), projectSettings);
  const manifestPath = path.join(uploadDirectory, 'manifest.json');
  await execa('node_modules/.bin/firebase-functions', {
    cwd: uploadDirectory,
    extendEnv: false,
    env: {
      PATH: process.env.PATH,
      METADATA_SERVER_DETECTION: 'none',
      GCLOUD_PROJECT: PROJECT_ID,
      FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
      FUNCTIONS_CONTROL_API: 'true',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    },
  });
  return (await readJson(manifestPath)).endpoints;
}

function listSecretNames(cloudFunction) {
  return cloudFunction.secretEnvironmentVariables.map(({ key }) => key);
}

test('functions/ installs and loads alone, without settings or secrets', async () => {
  const { api, placeOrder, cancelUnpaidOrders, devDesk } = await discoverFunctions();
  assert.deepEqual(api.region, ['africa-south1']);
  assert.deepEqual(cancelUnpaidOrders.region, ['europe-west1']);
  assert.deepEqual(listSecretNames(placeOrder), ['HASH_SECRET']);
  assert.equal(devDesk, undefined);
});

test('the dotenv files decide the regions and secrets that are deployed', async () => {
  const { api, cancelUnpaidOrders } = await discoverFunctions({
    sharedSettings: '\uFEFFSMTP_USER=shop\r\n# A comment\r\nSERVER_REGION=us-east1\r\n',
    projectSettings: 'SERVER_REGION=me-west1\nSCHEDULE_REGION=me-west1\nPROVIDER_SECRETS=SMS_KEY',
  });
  assert.deepEqual(api.region, ['me-west1']);
  assert.deepEqual(cancelUnpaidOrders.region, ['me-west1']);
  assert.deepEqual(listSecretNames(api), ['HASH_SECRET', 'SMTP_PASSWORD', 'SMS_KEY']);
});

test('a provider that requires its secret does not stop discovery', async () => {
  const providerPath = path.join(import.meta.dirname, 'providers/sms.js');
  const sharedSettings = `SMS_PROVIDER="${providerPath}"\nPROVIDER_SECRETS=SMS_API_KEY`;
  const { api } = await discoverFunctions({ sharedSettings });
  assert.deepEqual(listSecretNames(api), ['HASH_SECRET', 'SMS_API_KEY']);
});

test('a wrong provider name stops discovery', async () => {
  await assert.rejects(
    discoverFunctions({ sharedSettings: 'PUSH_PROVIDER=./typo.js' }),
    /PUSH_PROVIDER names the module "\.\/typo\.js", which cannot be loaded\./,
  );
});

test('every imported package, lazy ones too, is a dependency of functions/', async () => {
  const { dependencies } = await readJson(uploadDirectory, 'package.json');
  for (const fileName of sourceFiles) {
    const source = await readFile(path.join(uploadDirectory, fileName), 'utf8');
    const code = source.replace(/\/\*\*.*?\*\//gs, '');
    for (const [, packageName] of code.matchAll(PACKAGE_IMPORT_PATTERN)) {
      assert.ok(packageName in dependencies, `${fileName} imports ${packageName}.`);
    }
  }
});

test('functions/ deploys the dependency versions that the tests run', async () => {
  const { dependencies } = await readJson(SOURCE_DIRECTORY, 'package.json');
  const deployedPackages = (await readJson(SOURCE_DIRECTORY, 'package-lock.json')).packages;
  const testedPackages = (await readJson(ROOT_DIRECTORY, 'package-lock.json')).packages;
  for (const packageName of Object.keys(dependencies)) {
    const key = `node_modules/${packageName}`;
    const expectedVersion = (testedPackages[`functions/${key}`] ?? testedPackages[key]).version;
    assert.equal(
      deployedPackages[key].version,
      expectedVersion,
      `${key} is not ${expectedVersion}`,
    );
  }
});

test('a call that sets its own options is a dedicated function', () => {
  const routedNames = Object.keys(callables).filter((name) => !DEDICATED_CALL_NAMES.includes(name));
  assert.deepEqual(
    routedNames.filter((name) => callables[name].options),
    [],
  );
});
