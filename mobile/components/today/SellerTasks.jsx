import { formatCappedCount } from '@fyeka/domain/cappedCount';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useParcelCounts, useSellerTasks } from '../../hooks/useFulfilment';
import SellerParcelCard from '../fulfilment/SellerParcelCard';
import SellerReturnCard from '../returns/SellerReturnCard';
import Button from '../ui/Button';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import SectionHeader from '../ui/SectionHeader';

const openShippingQueue = () => router.navigate('/seller/orders?queue=confirmed');

function TaskCards({ parcels, returns, onShip }) {
  const { t } = useTranslation();
  if (parcels.length === 0 && returns.length === 0) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle-outline"
        title={t('today.tasks.emptyTitle')}
        message={t('today.tasks.emptyMessage')}
      />
    );
  }
  return (
    <>
      {parcels.map((parcel) => (
        <SellerParcelCard key={parcel.id} parcel={parcel} onShip={onShip} />
      ))}
      {returns.map((returnRequest) => (
        <SellerReturnCard key={returnRequest.id} returnRequest={returnRequest} />
      ))}
      {returns.length > 0 && (
        <Button
          variant="link"
          label={t('today.tasks.allReturns')}
          onPress={() => router.push('/seller/returns')}
        />
      )}
    </>
  );
}

export default function SellerTasks({ onShip }) {
  const { t } = useTranslation();
  const tasks = useSellerTasks();
  const { confirmed: parcelCount = 0 } = useParcelCounts(['confirmed']);
  return (
    <>
      <SectionHeader
        title={t('today.tasks.title')}
        actionLabel={t('today.tasks.allParcels', { total: formatCappedCount(parcelCount) })}
        onAction={parcelCount > 0 ? openShippingQueue : undefined}
      />
      <QueryView query={tasks} skeleton={<ListSkeleton rowCount={2} />}>
        {({ parcels, returns }) => (
          <TaskCards parcels={parcels} returns={returns} onShip={onShip} />
        )}
      </QueryView>
    </>
  );
}
