import AsyncStorage from '@react-native-async-storage/async-storage';

// Firebase Auth leaves the timeout of a failed request running.
jest.useFakeTimers();

const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: 'asha', iat: 0, exp: 3600 }))}.signature`;
// One body answers both of Firebase Auth's sign-in requests.
const AUTH_RESPONSE = {
  idToken: ID_TOKEN,
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'asha' }],
};

/** Loads the real Firebase Auth again, as a new process does. Only AsyncStorage is kept. */
function restartApp() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  require('../../mobile/lib/runtime').setRuntime({ firebaseConfig: { apiKey: 'key' } });
  return require('../../mobile/lib/account');
}

function getUidAfterRestart() {
  return new Promise((resolve) => restartApp().watchUid(resolve));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => AUTH_RESPONSE }));
});

test('a session survives a restart', async () => {
  await restartApp().signInWithToken('custom-token');
  expect(await getUidAfterRestart()).toBe('asha');
});

test('a session survives a restart without a connection', async () => {
  await restartApp().signInWithToken('custom-token');
  globalThis.fetch.mockRejectedValue(new TypeError('Network request failed'));
  expect(await getUidAfterRestart()).toBe('asha');
});

test('a sign-out survives a restart', async () => {
  const { signInWithToken, signOutUser } = restartApp();
  await signInWithToken('custom-token');
  await signOutUser();
  expect(await getUidAfterRestart()).toBeNull();
});
