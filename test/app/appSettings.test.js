import { createRuntimeFromSettings } from '../../mobile/lib/appSettings';

const SETTINGS = {
  FYEKA_FIREBASE_API_KEY: 'key',
  FYEKA_FIREBASE_PROJECT_ID: 'project',
  FYEKA_FIREBASE_APP_ID: 'app',
  FYEKA_FUNCTIONS_URL: 'https://functions.example/',
};
const mediaStore = { upload: jest.fn(), remove: jest.fn() };
const PROVIDER_MODULES = {
  './cdn.js': { default: () => mediaStore },
  './uploadOnly.js': { default: () => ({ upload: jest.fn() }) },
};
const providerContext = Object.assign((modulePath) => PROVIDER_MODULES[modulePath], {
  keys: () => Object.keys(PROVIDER_MODULES),
});

function createRuntime(overrides) {
  return createRuntimeFromSettings({ ...SETTINGS, ...overrides }, providerContext);
}

test('a trailing slash is removed from the functions URL', () => {
  expect(createRuntime().functionsUrl).toBe('https://functions.example');
});

test('a provider is loaded by its module name', () => {
  expect(createRuntime({ FYEKA_APP_MEDIA_STORE: 'cdn' }).services.mediaStore).toBe(mediaStore);
});

test.each([
  [{ FYEKA_FIREBASE_API_KEY: '' }, 'FYEKA_FIREBASE_API_KEY is not set'],
  [{ FYEKA_FUNCTIONS_URL: 'functions.example' }, 'must be an http or https URL'],
  [{ FYEKA_APP_MEDIA_STORE: 'missing' }, 'missing.js, which does not exist'],
  [{ FYEKA_APP_MEDIA_STORE: 'uploadOnly' }, 'lacks the MediaStore method remove()'],
])('%j stops start-up', (overrides, expectedMessage) => {
  expect(() => createRuntime(overrides)).toThrow(expectedMessage);
});
