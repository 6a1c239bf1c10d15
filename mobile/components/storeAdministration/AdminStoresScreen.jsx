import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStoresByStatus } from '../../hooks/useStoreAdministration';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import Tabs from '../ui/Tabs';
import StoreSummary from './StoreSummary';

const STATUSES = ['pending', 'active', 'suspended', 'declined'];

const setStatus = (status) => router.setParams({ status });

function renderStore({ item: store }) {
  return (
    <Card
      edge={store.status === 'pending' ? 'waiting' : undefined}
      onPress={() => router.push(`/admin/store/${store.id}`)}
    >
      <StoreSummary store={store} />
    </Card>
  );
}

export default function AdminStoresScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const status = STATUSES.includes(params.status) ? params.status : 'pending';
  const suggestedStatus = status === 'active' ? 'pending' : 'active';
  const stores = useStoresByStatus(status);

  const header = (
    <>
      <Header
        large
        title={t('tabs.stores')}
        actions={
          <Button
            variant="secondary"
            size="small"
            icon="grid-outline"
            label={t('adminCategories.title')}
            onPress={() => router.push('/admin/categories')}
          />
        }
      />
      <Tabs
        options={STATUSES.map((value) => ({ value, label: t(`adminStores.${value}.tab`) }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        key={status}
        query={stores}
        renderItem={renderStore}
        empty={
          <EmptyState
            illustration="store"
            title={t(`adminStores.${status}.emptyTitle`)}
            message={t(`adminStores.${status}.emptyMessage`)}
            actionLabel={t(`adminStores.${suggestedStatus}.open`)}
            onAction={() => setStatus(suggestedStatus)}
          />
        }
      />
    </Screen>
  );
}
