import Constants from 'expo-constants';

import { createRuntimeFromSettings } from './lib/appSettings';
import { startApp } from './start';

const providerContext = require.context('./providers', false, /\.js$/);

startApp(createRuntimeFromSettings(Constants.expoConfig.extra.settings, providerContext));
