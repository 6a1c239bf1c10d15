import { readdirSync } from 'node:fs';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { syncClock } from '../../../mobile/lib/clock';
import { setRuntime } from '../../../mobile/lib/runtime';
import { applyUid } from '../../../mobile/store/accountStore';
import { setSignInChallenge } from '../../../mobile/store/signInStore';
import { useStartupStore } from '../../../mobile/store/startupStore';
import { signInAs } from '../support/render';
import recordedShop from './recordedShop.json';
import { ROUTES_BY_ACCOUNT } from './routeTable';

jest.mock('../../../mobile/lib/server', () => require('./recordedBackend'));
jest.mock(
  '../../../mobile/lib/firestoreClient',
  () => require('./recordedBackend').firestoreClient,
);
// expo-linking reads the scheme from the app's config.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'fyeka' } },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  clearLastNotificationResponse() {},
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  setNotificationChannelAsync() {},
  setNotificationHandler() {},
}));

const APP_DIRECTORY = 'mobile/app';
const { documents, ids, recordedAt } = recordedShop;
const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

function listRoutePatterns() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.jsx') && !filePath.endsWith('_layout.jsx'))
    .map((filePath) => `/${filePath}`.replace(/\/\(\w+\)|(\/index)?\.jsx$/g, '') || '/');
}

/** A phone drops or rejects a string outside Text, which a browser displays. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

async function launchApp(accountName, initialUrl) {
  if (accountName === 'guest') applyUid(null);
  else signInAs(documents[`profiles/${ids[`${accountName}Id`]}`]);
  renderRouter(APP_DIRECTORY, { initialUrl });
  await waitForQueries();
}

/** Each round lets the screens that have just rendered start their own queries. */
async function waitForQueries(roundCount = 4) {
  for (let round = 0; round < roundCount; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

const countTexts = (text) => screen.getAllByText(text, { exact: false }).length;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: recordedAt });
  syncClock(recordedAt);
  setRuntime({ functionsUrl: 'https://functions.test', services: {} });
  setSignInChallenge({ challengeId: 'first', contact: '+255712345678', resendAt: recordedAt });
  useStartupStore.setState({ isRestored: true, canStartBackgroundWork: true });
});

test('routeTable.js lists every route file', () => {
  const rows = Object.values(ROUTES_BY_ACCOUNT).flat();
  const patterns = rows.map(([pattern]) => pattern.split('?')[0]);
  expect(patterns.sort()).toEqual(listRoutePatterns().sort());
});

describe.each(Object.entries(ROUTES_BY_ACCOUNT))('as the %s', (accountName, rows) => {
  for (const [pattern, expectedText, parameter] of rows) {
    test(`${pattern} renders its data`, async () => {
      await launchApp(accountName, pattern.replace(/\[\w+\]/, parameter));

      expect([...consoleError.mock.calls, ...consoleWarn.mock.calls]).toEqual([]);
      expect(countTexts(expectedText)).toBeGreaterThan(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
      expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
    });
  }
});

test("the seller's chart is drawn once it has a width", async () => {
  await launchApp('seller', '/seller');
  const [chart] = screen.getAllByRole('img', { name: /TSh/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await waitForQueries();
  expect(chart.findAllByType('RNSVGRect').length).toBeGreaterThanOrEqual(7);
  expect(consoleError.mock.calls).toEqual([]);
});

test("a product card on Home opens its product's page", async () => {
  const { title } = documents[`products/${ids.productId}`];
  await launchApp('buyer', '/');
  await act(async () => fireEvent.press(screen.getAllByText(title)[0]));
  await waitForQueries();
  expect(screen).toHavePathname(`/product/${ids.productId}`);
  expect(screen.getByText(/Add to cart/)).toBeOnTheScreen();
});

describe('a cold start', () => {
  const slashLink = `https://fyeka.test/link/slash/${ids.campaignId}`;

  test('from a share link opens its campaign', async () => {
    // On Android the router falls back to the root URL if the launch URL is late.
    const isAndroid = Platform.OS === 'android';
    if (isAndroid) Linking.getInitialURL.mockResolvedValueOnce(slashLink);
    await launchApp('guest', isAndroid ? '/' : slashLink);
    expect(screen).toHavePathname(`/slash/${ids.campaignId}`);
  });

  test('from a share link has Home behind it', async () => {
    await launchApp('guest', slashLink);
    await act(async () => router.back());
    expect(screen).toHavePathname('/');
  });

  test('from a notification opens its subject', async () => {
    const link = `/seller/return/${ids.openReturnId}`;
    const response = { notification: { request: { content: { data: { link } } } } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    await launchApp('seller', '/');
    expect(screen).toHavePathname(link);
  });

  test('during sign-in leads back to the code that was sent', async () => {
    await launchApp('guest', '/sign-in');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Enter it' })));
    expect(screen).toHavePathname('/verify');
  });
});
