import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';

import OfflineBanner from '../components/app/OfflineBanner';
import AppListeners from '../components/app/AppListeners';
import AppStack from '../components/app/AppStack';
import DialogHost from '../components/ui/DialogHost';
import ToastHost from '../components/ui/ToastHost';
import { queryClient } from '../lib/queryClient';

export { default as ErrorBoundary } from '../components/app/CrashScreen';

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="dark" />
      <AppListeners />
      <OfflineBanner>
        <AppStack />
      </OfflineBanner>
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>
  );
}
