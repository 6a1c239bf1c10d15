import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { setRuntime } from './lib/runtime';
import { Root } from './Root';
import { runStartup } from './store/startupStore';

/** @param {import('./lib/runtime').Runtime} runtime */
export function startApp(runtime) {
  setRuntime(runtime);
  runStartup();
  registerRootComponent(Root);
}
