import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- exported only under the react-native condition
import { getReactNativePersistence } from 'firebase/auth';

export const authPersistence = getReactNativePersistence(AsyncStorage);
