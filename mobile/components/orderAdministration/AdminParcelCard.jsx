import { getCancelReasons } from '@fyeka/domain/orderStatus';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { joinDetails } from '../../lib/orderText';
import { formatReturnSummary } from '../../lib/returnText';
import CancelParcelSheet from '../orders/CancelParcelSheet';
import OrderLineRow from '../orders/OrderLineRow';
import OrderStatusPill from '../orders/OrderStatusPill';
import ParcelTimeline from '../orders/ParcelTimeline';
import { RETURN_STATUS_STYLES } from '../returns/statusStyles';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import ListItem from '../ui/ListItem';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function AdminParcelCard({ parcel, returns }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const { storeId, storeName, status } = parcel;

  return (
    <Card gap="md" role="group" aria-label={storeName}>
      <Row>
        <Text flex variant="bodyStrong">
          {storeName}
        </Text>
        <OrderStatusPill status={status} />
      </Row>
      <ParcelTimeline parcel={parcel} />
      {parcel.lines.map((line) => (
        <OrderLineRow key={line.id} line={line} />
      ))}
      <Divider />
      <Column>
        {returns.map((returnRequest) => (
          <ListItem
            key={returnRequest.id}
            {...RETURN_STATUS_STYLES[returnRequest.status]}
            title={joinDetails([t('returns.title'), t(`returns.status.${returnRequest.status}`)])}
            subtitle={formatReturnSummary(returnRequest)}
            onPress={() => router.push(`/admin/return/${returnRequest.id}`)}
          />
        ))}
        <ListItem
          icon="storefront-outline"
          title={t('adminOrders.openStore')}
          onPress={() => router.push(`/admin/store/${storeId}`)}
        />
      </Column>
      {getCancelReasons(parcel).length > 0 && (
        <Button
          variant="danger"
          size="small"
          label={t(status === 'shipped' ? 'fulfilment.close.title' : 'fulfilment.cancel.title')}
          disabled={!isOnline}
          onPress={() => setIsCancelling(true)}
        />
      )}
      <CancelParcelSheet
        parcel={parcel}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </Card>
  );
}
