import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { startConnectionMonitor } from '../../mobile/lib/connection';
import { setRuntime } from '../../mobile/lib/runtime';

test.each([
  ['offline', 1],
  ['online', 0],
])(
  'returning to the foreground while %s checks the connection %i times',
  (status, expectedCount) => {
    jest.clearAllMocks();
    setRuntime({ functionsUrl: 'https://functions.test' });
    startConnectionMonitor();
    onlineManager.setOnline(status === 'online');

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedCount);
  },
);
