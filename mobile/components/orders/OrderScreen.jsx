import { hasReceipt } from '@fyeka/domain/orderAmounts';
import { canCancelOrder } from '@fyeka/domain/orderStatus';
import { useTranslation } from 'react-i18next';

import { useOrderDetail } from '../../hooks/useOrders';
import { buildReceipt } from '../../lib/documents/receipt';
import { formatOrderTitle } from '../../lib/orderText';
import OfflineNotice from '../app/OfflineNotice';
import ReorderButton from '../quickOrder/ReorderButton';
import Header from '../ui/Header';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import CancelOrderButton from './CancelOrderButton';
import DeliveryCard from './DeliveryCard';
import OrderTotalsCard from './OrderTotalsCard';
import ParcelCard from './ParcelCard';
import PayNowButton from './PayNowButton';
import RefundNotices from './RefundNotices';
import ShareDocumentButton from './ShareDocumentButton';

function OrderDetail({ order, parcels, refunds }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice />
      {order.status === 'placed' && (
        <Notice
          tone="waiting"
          icon="time-outline"
          message={t('orders.payBy', { deadline: order.paymentDeadline })}
        />
      )}
      <RefundNotices refunds={refunds} />
      {parcels.map((parcel, index) => (
        <ParcelCard key={parcel.id} parcel={parcel} index={index} parcelCount={parcels.length} />
      ))}
      <DeliveryCard buyerName={order.buyerName} address={order.address} />
      <OrderTotalsCard order={order} parcels={parcels} />
      <Row gap="md" align="stretch">
        {hasReceipt(order, parcels) && (
          <ShareDocumentButton
            flex
            label={t('orders.receipt.action')}
            buildDocument={() => buildReceipt({ order, parcels, refunds })}
          />
        )}
        {order.status !== 'placed' && <ReorderButton flex order={order} />}
      </Row>
      {canCancelOrder(parcels) && <CancelOrderButton order={order} parcels={parcels} />}
    </>
  );
}

export default function OrderScreen({ orderId }) {
  const query = useOrderDetail(orderId);
  const order = query.data?.order;
  const title = formatOrderTitle(order?.number);

  return (
    <Screen
      header={<Header title={title} fallbackHref="/orders" />}
      footer={order?.status === 'placed' && <PayNowButton order={order} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(detail) => <OrderDetail {...detail} />}</QueryView>
    </Screen>
  );
}
