import { onlineManager } from '@tanstack/react-query';
import * as Notifications from 'expo-notifications';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import AppStack from '../../mobile/components/app/AppStack';
import InboxScreen from '../../mobile/components/inbox/InboxScreen';
import UnreadButton from '../../mobile/components/inbox/UnreadButton';
import { useAlerts } from '../../mobile/hooks/useAlerts';
import { updateDocument, watchDocuments } from '../../mobile/lib/firestore';
import { setRuntime } from '../../mobile/lib/runtime';
import { callServer } from '../../mobile/lib/server';
import { applyUid } from '../../mobile/store/accountStore';
import { useAlertStore } from '../../mobile/store/alertStore';
import { mockListListeners } from './support/listeners';
import { pressButton } from './support/pressButton';
import { Providers, signInAs } from './support/render';

jest.mock('../../mobile/hooks/useCanStartBackgroundWork', () => ({
  useCanStartBackgroundWork: () => true,
}));
jest.mock('../../mobile/lib/firestore');
jest.mock('../../mobile/lib/server', () => ({ callServer: jest.fn(async () => ({})) }));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const INBOX_PATH = 'profiles/asha/inbox';
const GRANTED = { granted: true, canAskAgain: true };
const NOT_ASKED = { granted: false, canAskAgain: true };
// Android allows a second prompt after a first refusal.
const REFUSED = { granted: false, canAskAgain: Platform.OS === 'android' };
const ITEM = {
  id: 'shipped',
  topic: 'orders',
  link: '/orders/first',
  text: { en: { title: 'Order shipped', body: 'It is on the bus.' } },
  read: false,
  createdAt: 1000,
};

let publishDocuments;

function RootLayout() {
  useAlerts();
  return <AppStack />;
}

async function startApp(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  const routes = {
    _layout: RootLayout,
    index: () => <UnreadButton source="inbox" />,
    inbox: InboxScreen,
    'orders/[id]': () => null,
  };
  renderRouter(routes, { wrapper: Providers });
  await act(() => jest.runOnlyPendingTimersAsync());
}

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const receiveItems = (items) => act(async () => publishDocuments(INBOX_PATH, items));

function tapAlert(data) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return act(async () => listener(createResponse(data)));
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  updateDocument.mockResolvedValue();
  publishDocuments = mockListListeners(watchDocuments);
  setRuntime({ services: { pushService: { register: async () => 'device-token' } } });
  useAlertStore.setState(useAlertStore.getInitialState());
  signInAs({ notifications: { orders: true, marketing: false } });
});

describe('permission', () => {
  test('is not requested at start-up', async () => {
    await startApp(NOT_ASKED);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('that is refused is explained in the inbox', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(REFUSED);
    await startApp(NOT_ASKED);
    await pressButton('Notifications');
    await pressButton('Turn on');
    expect(screen.getByText(/Alerts are off on this phone/)).toBeOnTheScreen();
  });

  test('that is refused leaves a new item to the badge and the inbox', async () => {
    await startApp(REFUSED);
    await receiveItems([ITEM]);
    await pressButton('Notifications, 1');
    expect(await screen.findByText('Order shipped')).toBeOnTheScreen();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('a local alert', () => {
  test('is raised for a new item, but not for one that was already there', async () => {
    const earlierItem = { ...ITEM, id: 'earlier', createdAt: 1 };
    publishDocuments(INBOX_PATH, [earlierItem]);
    await startApp(GRANTED);
    await receiveItems([ITEM, earlierItem]);
    const expectedRequest = {
      identifier: ITEM.id,
      content: { ...ITEM.text.en, sound: true, data: { itemId: ITEM.id, link: ITEM.link } },
      trigger: Platform.select({ android: { channelId: 'default' }, ios: null }),
    };
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[expectedRequest]]);
  });

  test('is not raised for a disabled topic', async () => {
    await startApp(GRANTED);
    await receiveItems([{ ...ITEM, topic: 'marketing' }]);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('a tap', () => {
  test('opens the subject and marks the item as read', async () => {
    await startApp(GRANTED);
    await tapAlert({ itemId: ITEM.id, link: ITEM.link });
    expect(screen).toHavePathname('/orders/first');
    expect(updateDocument).toHaveBeenCalledWith(INBOX_PATH, ITEM.id, { read: true });
  });

  test('opens the subject from a cold start', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse({ link: ITEM.link }));
    await startApp(GRANTED);
    expect(screen).toHavePathname('/orders/first');
  });

  test('opens the inbox instead of a link that is not an app route', async () => {
    await startApp(GRANTED);
    await tapAlert({ link: '//shop.test/orders' });
    expect(screen).toHavePathname('/inbox');
  });
});

describe('the push token', () => {
  test('is registered once alerts are permitted', async () => {
    await startApp(GRANTED);
    const expectedInput = { token: 'device-token', platform: Platform.OS };
    expect(callServer.mock.calls).toEqual([['registerDevice', expectedInput]]);
  });

  test('is removed on reconnection after an offline sign-out', async () => {
    await startApp(GRANTED);
    await act(async () => onlineManager.setOnline(false));
    await act(async () => applyUid(null));
    await act(async () => onlineManager.setOnline(true));
    const expectedInput = { token: 'device-token', profileId: 'asha' };
    expect(callServer).toHaveBeenLastCalledWith('unregisterDevice', expectedInput);
  });
});
