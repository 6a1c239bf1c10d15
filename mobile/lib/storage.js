import AsyncStorage from '@react-native-async-storage/async-storage';

function recoverWith(fallbackValue) {
  return (error) => {
    console.warn('An AsyncStorage operation failed.', error);
    return fallbackValue;
  };
}

/** AsyncStorage for data that the app can run without: a full or unreadable disk is only logged. */
export const deviceStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys().catch(recoverWith([])),
  getItem: (key) => AsyncStorage.getItem(key).catch(recoverWith(null)),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(recoverWith()),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(recoverWith()),
};
