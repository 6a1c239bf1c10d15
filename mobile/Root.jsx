import { ExpoRoot } from 'expo-router';

import { useStartupStore } from './store/startupStore';

const routeContext = require.context('./app', true, /\.jsx?$/);

export function Root() {
  const isRestored = useStartupStore((state) => state.isRestored);
  return isRestored ? <ExpoRoot context={routeContext} /> : null;
}
