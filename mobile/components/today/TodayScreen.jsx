import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshParcels, useSellerSummary } from '../../hooks/useFulfilment';
import { useOwnStore } from '../../hooks/useOwnStore';
import ShipParcelsSheet from '../fulfilment/ShipParcelsSheet';
import AlertPermissionOffer from '../inbox/AlertPermissionOffer';
import UnreadButton from '../inbox/UnreadButton';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import FirstSteps from './FirstSteps';
import SellerTasks from './SellerTasks';
import StoreFigures from './StoreFigures';

export default function TodayScreen() {
  const { t } = useTranslation();
  const { data: store } = useOwnStore();
  const summaryQuery = useSellerSummary();
  const [parcelsToShip, setParcelsToShip] = useState(null);

  return (
    <Screen
      onRefresh={refreshParcels}
      header={
        <Header
          large
          title={store?.name ?? t('tabs.today')}
          subtitle={t('today.role')}
          actions={
            <>
              <UnreadButton source="chat" />
              <UnreadButton source="inbox" />
            </>
          }
        />
      }
    >
      {store?.status === 'suspended' && (
        <Notice
          tone="danger"
          title={t('today.suspended.title')}
          message={t('today.suspended.message')}
          actionLabel={t('today.suspended.action')}
          onAction={() => router.push('/help')}
        />
      )}
      <QueryView query={summaryQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(summary) => (summary.hasListings ? <StoreFigures summary={summary} /> : <FirstSteps />)}
      </QueryView>
      <AlertPermissionOffer topic="all" />
      <SellerTasks onShip={setParcelsToShip} />
      {parcelsToShip && (
        <ShipParcelsSheet parcels={parcelsToShip} onClose={() => setParcelsToShip(null)} />
      )}
    </Screen>
  );
}
