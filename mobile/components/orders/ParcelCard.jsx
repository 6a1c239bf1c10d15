import { getCashDue } from '@fyeka/domain/fulfilment';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import ParcelReturns from '../returns/ParcelReturns';
import ReviewAction from '../reviews/ReviewAction';
import ReopenedSlashNotice from '../slash/ReopenedSlashNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ConfirmReceivedButton from './ConfirmReceivedButton';
import OrderLineRow from './OrderLineRow';
import OrderStatusPill from './OrderStatusPill';
import ParcelTimeline from './ParcelTimeline';

/** The buyer's view of `parcel`, which is at `index` among the order's `parcelCount`. */
export default function ParcelCard({ parcel, index, parcelCount }) {
  const { t } = useTranslation();
  const { storeId, storeName, status } = parcel;
  const isDelivered = Boolean(parcel.deliveredAt);
  const cashDue = getCashDue(parcel);
  const cancelledSlashLines = parcel.lines.filter(
    ({ slashId }) => slashId && status === 'cancelled',
  );
  const title =
    parcelCount > 1
      ? t('orders.parcelTitle', { position: index + 1, parcelCount, storeName })
      : storeName;

  return (
    <Card gap="md" role="group" aria-label={title}>
      <Row>
        <Text flex variant="bodyStrong">
          {title}
        </Text>
        <OrderStatusPill status={status} />
      </Row>
      <ParcelTimeline parcel={parcel} />
      {parcel.lines.map((line) => (
        <Column key={line.id}>
          <OrderLineRow line={line} onPress={() => router.push(`/product/${line.productId}`)} />
          {isDelivered && <ReviewAction parcel={parcel} line={line} />}
        </Column>
      ))}
      {cancelledSlashLines.map(({ slashId }) => (
        <ReopenedSlashNotice key={slashId} campaignId={slashId} />
      ))}
      {isDelivered && <ParcelReturns parcel={parcel} />}
      {cashDue > 0 && (
        <Notice
          tone="waiting"
          icon="cash-outline"
          message={t('orders.prepareCash', { amount: cashDue })}
        />
      )}
      {status === 'shipped' && <ConfirmReceivedButton parcel={parcel} />}
      <Button
        variant="link"
        icon="chatbubble-outline"
        label={t('orders.messageStore')}
        onPress={() => router.push(`/chat/new?storeId=${storeId}`)}
      />
      {/* The buyer can neither cancel nor return a shipped parcel, but the operator can close it. */}
      {status === 'shipped' && (
        <Button
          variant="link"
          icon="help-circle-outline"
          label={t('orders.notArrived')}
          onPress={() => router.push('/help')}
        />
      )}
    </Card>
  );
}
