import AsyncStorage from '@react-native-async-storage/async-storage';

function logFailure(methodName, key) {
  return (error) => {
    console.warn(`AsyncStorage.${methodName}("${key}") failed.`, error);
    return null;
  };
}

/** AsyncStorage for data that the app can run without: a full or unreadable disk is only logged. */
export const deviceStorage = {
  getItem: (key) => AsyncStorage.getItem(key).catch(logFailure('getItem', key)),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(logFailure('setItem', key)),
  removeItem: (key) => AsyncStorage.removeItem(key).catch(logFailure('removeItem', key)),
};
