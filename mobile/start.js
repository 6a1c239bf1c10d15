import '@expo/metro-runtime';
import './lib/i18n';

import { registerRootComponent } from 'expo';
import * as Linking from 'expo-linking';

import { prefetchScreens } from './components/app/lazyScreens';
import { prefetchIconFont } from './components/ui/Icon';
import { prefetchHome } from './hooks/useHome';
import { setRuntime } from './lib/runtime';
import { Root } from './Root';
import { runStartup } from './store/startupStore';

/** Starts the downloads that can proceed while the first screen renders. */
function startPrefetching() {
  const launchUrl = Linking.getLinkingURL();
  if (!launchUrl || !Linking.parse(launchUrl).path) prefetchHome();
  prefetchIconFont();
  prefetchScreens();
}

/** @param {import('./lib/runtime').Runtime} runtime */
export function startApp(runtime) {
  setRuntime(runtime);
  runStartup({ onRestored: startPrefetching });
  registerRootComponent(Root);
}
