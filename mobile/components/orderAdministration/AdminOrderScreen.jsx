import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useOperatorOrder } from '../../hooks/useOperator';
import { formatOrderTitle } from '../../lib/orderText';
import OfflineNotice from '../app/OfflineNotice';
import CallBuyerButton from '../fulfilment/CallBuyerButton';
import DeliveryCard from '../orders/DeliveryCard';
import OrderTotalsCard from '../orders/OrderTotalsCard';
import TransferSheet from '../queues/TransferSheet';
import Button from '../ui/Button';
import Header from '../ui/Header';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import AdminParcelCard from './AdminParcelCard';
import OrderRefunds from './OrderRefunds';
import PaymentCard from './PaymentCard';

function OrderDetail({ order, parcels, payments, refunds, returns }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineNotice />
      {order.status === 'placed' && (
        <Notice
          tone="waiting"
          icon="time-outline"
          message={t('adminOrders.unpaid', { deadline: order.paymentDeadline })}
        />
      )}
      <OrderRefunds refunds={refunds} />
      <DeliveryCard
        buyerName={order.buyerPhone ? order.buyerName : t('adminAccounts.deleted')}
        address={order.address}
      >
        {order.buyerPhone ? <CallBuyerButton phone={order.buyerPhone} /> : null}
      </DeliveryCard>
      <SectionHeader title={t('adminOrders.parcels')} />
      {parcels.map((parcel) => (
        <AdminParcelCard
          key={parcel.id}
          parcel={parcel}
          returns={returns.filter(({ parcelId }) => parcelId === parcel.id)}
        />
      ))}
      <SectionHeader title={t('adminOrders.payments')} />
      <OrderTotalsCard order={order} parcels={parcels} />
      {payments.map((payment) => (
        <PaymentCard key={payment.id} payment={payment} />
      ))}
    </>
  );
}

export default function AdminOrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isOnline = useIsOnline();
  const [isRecordingTransfer, setIsRecordingTransfer] = useState(false);
  const query = useOperatorOrder(id);
  const order = query.data?.order;
  const title = formatOrderTitle(order?.number);

  const transferButton = order?.paymentMethod === 'bank' && (
    <Button
      variant={order.status === 'placed' ? 'primary' : 'secondary'}
      label={t('adminOrders.recordTransfer', { context: order.status })}
      disabled={!isOnline}
      onPress={() => setIsRecordingTransfer(true)}
    />
  );

  return (
    <Screen
      header={<Header title={title} fallbackHref="/admin/orders" />}
      footer={transferButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(detail) => <OrderDetail {...detail} />}</QueryView>
      {isRecordingTransfer && (
        <TransferSheet order={order} onClose={() => setIsRecordingTransfer(false)} />
      )}
    </Screen>
  );
}
