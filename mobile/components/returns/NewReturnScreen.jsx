import { findReturnBlocker } from '@fyeka/domain/returnRequest';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { getServerTime } from '../../lib/clock';
import { getErrorMessage } from '../../lib/errors';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import ReturnForm from './ReturnForm';

const NOT_FOUND_QUERY = { data: null };

export default function NewReturnScreen({ parcelId }) {
  const { t } = useTranslation();
  // Not cached, because each request changes the returnable quantities.
  const query = useDocument('parcels', parcelId, { gcTime: 0 });
  const parcel = query.data;
  const blocker = parcel && findReturnBlocker(parcel, getServerTime());
  const orderHref = parcel ? `/orders/${parcel.orderId}` : '/orders';
  const header = (
    <Header title={t('returns.request')} subtitle={parcel?.storeName} fallbackHref={orderHref} />
  );

  if (parcel && !blocker) return <ReturnForm parcel={parcel} header={header} />;
  return (
    <Screen header={header}>
      <QueryView query={parcelId ? query : NOT_FOUND_QUERY}>
        {() => (
          <EmptyState
            illustration="orders"
            title={t('returns.form.unavailable')}
            message={getErrorMessage({ reason: blocker })}
            actionLabel={t('returns.viewOrder')}
            onAction={() => router.dismissTo(orderHref)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
