import { formatMoney } from '@fyeka/domain/money';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenParcels } from '../../hooks/useOperator';
import { joinDetails } from '../../lib/joinDetails';
import { formatOrderTitle } from '../../lib/orderText';
import Column from '../ui/Column';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';

/** Links to the oldest orders that the blocked seller `sellerId` can no longer deliver. */
export default function OpenParcelLinks({ sellerId }) {
  const { t } = useTranslation();
  const { data: parcels = [] } = useOpenParcels(sellerId);
  if (parcels.length === 0) return null;
  return (
    <Column gap="xs">
      <Notice tone="waiting" icon="warning-outline" message={t('adminAccounts.openParcels')} />
      {parcels.map(({ id, orderId, orderNumber, status, total }) => (
        <ListItem
          key={id}
          title={formatOrderTitle(orderNumber)}
          subtitle={joinDetails([t(`orders.status.${status}`), formatMoney(total)])}
          onPress={() => router.push(`/admin/order/${orderId}`)}
        />
      ))}
    </Column>
  );
}
