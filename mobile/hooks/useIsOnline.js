import { useConnectionStore } from '../store/connectionStore';

export function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
