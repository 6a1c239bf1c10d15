import '../../../mobile/lib/onDemandMessages';

import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render, renderHook } from '@testing-library/react-native';

import { i18n } from '../../../mobile/lib/i18n';
import { queryClient } from '../../../mobile/lib/queryClient';
import { useAccountStore } from '../../../mobile/store/accountStore';

const DEFAULT_PROFILE = {
  id: 'asha',
  name: 'Asha Mushi',
  phone: '+255712345678',
  email: null,
  roles: ['shopper'],
  language: 'en',
  interests: [],
};

// Garbage collection timers would keep the jest process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

// The default timer would update components after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

afterEach(() => {
  cleanup();
  queryClient.clear();
  onlineManager.setOnline(true);
  useAccountStore.setState(useAccountStore.getInitialState());
  i18n.changeLanguage('en');
});

export function Providers({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

export function renderWithProviders(element) {
  return render(element, { wrapper: Providers });
}

export function renderHookWithProviders(useHook) {
  return renderHook(useHook, { wrapper: Providers });
}

/** Puts a signed-in account in the store. `fields` override those of the default profile. */
export function signInAs(fields) {
  const profile = { ...DEFAULT_PROFILE, ...fields };
  useAccountStore.setState({
    uid: profile.id,
    profile,
    isAuthResolved: true,
    isProfileCurrent: true,
  });
}
