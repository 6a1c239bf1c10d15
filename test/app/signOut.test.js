import '../../mobile/store/startupStore';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { applyUid } from '../../mobile/store/accountStore';

jest.mock('../../mobile/lib/alerts', () => ({ dismissAlerts: async () => {} }));
jest.mock('../../mobile/lib/cachedFiles');
// applyUid schedules a query invalidation that must not outlive the test.
jest.useFakeTimers();

const PRIVATE_TEXT = 'private text';

// This file imports none of these stores, as in a run in which their screens were not opened.
test.each(['carrier', 'cart', 'chat', 'checkout', 'formDraft', 'history', 'signIn'])(
  'signing out erases the stored %s state',
  async (storeName) => {
    const key = `fyeka.store.${storeName}`;
    applyUid('asha');
    await AsyncStorage.setItem(key, JSON.stringify({ state: { text: PRIVATE_TEXT } }));

    applyUid(null);

    expect(await AsyncStorage.getItem(key)).not.toContain(PRIVATE_TEXT);
  },
);
