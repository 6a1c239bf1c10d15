import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../functions/core/config.js';
import { assertSecrets } from '../../functions/core/environment.js';
import { loadServices } from '../../functions/services/loadServices.js';
import { readProjectFile } from '../support/sourceFiles.js';

const PLATFORM_VARIABLES = ['GCLOUD_PROJECT'];
const SECRET_NAMES = ['HASH_SECRET', 'SMTP_PASSWORD'];
// The Firebase CLI refuses these in a dotenv file.
const RESERVED_NAME_PATTERN = /^(X_GOOGLE_|FIREBASE_|EXT_|FUNCTION_|K_|PORT$)/;

function listServerSettingNames() {
  const names = new Set();
  const env = new Proxy(
    { SMTP_HOST: 'smtp.fyeka.test', SMTP_FROM: 'shop@fyeka.test' },
    {
      get(values, name) {
        names.add(name);
        return values[name];
      },
    },
  );
  readConfig(env);
  loadServices(env);
  return [...names].filter((name) => !PLATFORM_VARIABLES.includes(name));
}

function listAppSettingNames() {
  return readProjectFile('mobile/app.config.js').match(/FYEKA_\w+/g);
}

function listUnmentionedNames(names, filePath) {
  const words = new Set(readProjectFile(filePath).match(/\w+/g));
  return names.filter((name) => !words.has(name));
}

test('the deployment guide lists every setting and secret', () => {
  const names = [...listServerSettingNames(), ...listAppSettingNames()];
  assert.deepEqual(listUnmentionedNames(names, 'docs/deploying.md'), []);
});

test('the example files list every setting', () => {
  const serverNames = listServerSettingNames().filter((name) => !SECRET_NAMES.includes(name));
  assert.deepEqual(listUnmentionedNames(serverNames, 'functions/.env.example'), []);
  assert.deepEqual(listUnmentionedNames(listAppSettingNames(), 'mobile/.env.example'), []);
});

test('no server setting has a name that Firebase reserves', () => {
  const reservedNames = listServerSettingNames().filter((name) => RESERVED_NAME_PATTERN.test(name));
  assert.deepEqual(reservedNames, []);
});

test('a malformed number is refused by name', () => {
  assert.throws(() => readConfig({ TRUSTED_PROXY_COUNT: 'one' }), {
    message: 'TRUSTED_PROXY_COUNT must be a non-negative integer, but is "one".',
  });
});

test('a URL without a scheme is refused by name', () => {
  assert.throws(() => readConfig({ LINK_BASE_URL: 'link.fyeka.test' }), {
    message: 'LINK_BASE_URL must be an http or https URL, but is "link.fyeka.test".',
  });
});

test('a short HASH_SECRET is refused', () => {
  assert.throws(() => assertSecrets({ HASH_SECRET: 'secret' }, ['HASH_SECRET']), {
    message: 'HASH_SECRET must have at least 32 characters.',
  });
});

test('SMTP_HOST without SMTP_FROM is refused', () => {
  assert.throws(() => loadServices({ SMTP_HOST: 'smtp.fyeka.test' }), /SMTP_FROM must be set/);
});
