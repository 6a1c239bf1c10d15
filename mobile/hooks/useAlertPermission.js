import { useQueryClient } from '@tanstack/react-query';

import { getAlertPermission, requestAlertPermission } from '../lib/alerts';
import { useAlertStore } from '../store/alertStore';
import { useServerQuery } from './useServerQuery';

const PERMISSION_KEY = ['alertPermission'];

/**
 * `permission` is an AlertPermission, or undefined until it is known. It is read again when the app
 * returns to the foreground, for example from the phone's settings.
 */
export function useAlertPermission() {
  const queryClient = useQueryClient();
  const hasRequested = useAlertStore((state) => state.hasRequestedPermission);
  const { data: systemPermission } = useServerQuery(PERMISSION_KEY, getAlertPermission, {
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission() {
    queryClient.setQueryData(PERMISSION_KEY, await requestAlertPermission());
    useAlertStore.setState({ hasRequestedPermission: true });
  }

  // Android allows a second prompt, but the app treats the first refusal as final.
  const isRefused = systemPermission === 'undetermined' && hasRequested;
  return { permission: isRefused ? 'denied' : systemPermission, requestPermission };
}
