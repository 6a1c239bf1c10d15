import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useOwnStore } from '../../hooks/useOwnStore';
import { useStoreContact } from '../../hooks/useStoreAdministration';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import StoreApplicationScreen from './StoreApplicationScreen';
import StoreSummary from '../storeAdministration/StoreSummary';

const STATUS_STEPS = {
  pending: { illustration: 'waiting', tone: 'waiting', onAction: () => router.dismissTo('/') },
  active: {
    illustration: 'celebration',
    tone: 'success',
    onAction: () => router.replace('/seller/listings'),
  },
  suspended: { illustration: 'lock', tone: 'danger', onAction: () => router.push('/help') },
};

function DeclinedApplication({ store }) {
  const { t } = useTranslation();
  const contact = useStoreContact(store.id);
  if (contact.data)
    return <StoreApplicationScreen declinedApplication={{ ...store, ...contact.data }} />;

  return (
    <Screen
      width="form"
      header={<Header title={t('openStore.statusTitle')} fallbackHref="/profile" />}
    >
      <QueryView query={contact} />
    </Screen>
  );
}

export default function OpenStoreScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const ownStore = useOwnStore();
  if (!profile.storeId) return <StoreApplicationScreen />;
  if (ownStore.data?.status === 'declined') return <DeclinedApplication store={ownStore.data} />;

  return (
    <Screen
      width="form"
      header={<Header title={t('openStore.statusTitle')} fallbackHref="/profile" />}
    >
      <QueryView query={ownStore}>
        {(store) => (
          <>
            <Card>
              <StoreSummary store={store} />
            </Card>
            <EmptyState
              title={t(`openStore.${store.status}.title`)}
              message={t(`openStore.${store.status}.message`)}
              actionLabel={t(`openStore.${store.status}.action`)}
              {...STATUS_STEPS[store.status]}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
