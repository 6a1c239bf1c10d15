import { useStartupStore } from '../store/startupStore';

/** False just after start-up. Badges and app-wide listeners wait for it to load the Firestore SDK. */
export function useCanStartBackgroundWork() {
  return useStartupStore((state) => state.canStartBackgroundWork);
}
