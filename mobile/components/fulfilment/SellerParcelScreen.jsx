import { isAwaitingDelivery } from '@fyeka/domain/fulfilment';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveDocument } from '../../hooks/useLiveDocument';
import { buildPackingSlip } from '../../lib/documents/packingSlip';
import { formatOrderTitle } from '../../lib/orderText';
import OfflineNotice from '../app/OfflineNotice';
import MessageBuyerButton from '../chat/MessageBuyerButton';
import CancelParcelButton from '../orders/CancelParcelButton';
import DeliveryCard from '../orders/DeliveryCard';
import OrderLineRow from '../orders/OrderLineRow';
import ParcelTimeline from '../orders/ParcelTimeline';
import ShareDocumentButton from '../orders/ShareDocumentButton';
import Card from '../ui/Card';
import Header from '../ui/Header';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import CallBuyerButton from './CallBuyerButton';
import EarningsCard from './EarningsCard';
import NextStepButton from './NextStepButton';
import ParcelStatusPill from './ParcelStatusPill';
import ShipParcelsSheet from './ShipParcelsSheet';

function PaymentNotice({ parcel }) {
  const { t } = useTranslation();
  if (parcel.status === 'placed')
    return <Notice tone="waiting" icon="time-outline" title={t('fulfilment.unpaid')} />;
  if (!isAwaitingDelivery(parcel)) return null;
  return parcel.isCash ? (
    <Notice
      tone="waiting"
      icon="cash-outline"
      title={t('fulfilment.collectCash', { amount: parcel.total })}
    />
  ) : (
    <Notice tone="success" icon="checkmark-circle-outline" title={t('fulfilment.prepaid')} />
  );
}

function ParcelDetail({ parcel }) {
  const { t } = useTranslation();
  const { address, status } = parcel;
  return (
    <>
      <OfflineNotice />
      <PaymentNotice parcel={parcel} />
      <Card gap="md">
        <Row>
          <Text flex variant="bodyStrong">
            {t('fulfilment.productCount', { count: parcel.lines.length })}
          </Text>
          <ParcelStatusPill status={status} />
        </Row>
        {parcel.lines.map((line) => (
          <OrderLineRow key={line.id} line={line} />
        ))}
        {isAwaitingDelivery(parcel) && (
          <ShareDocumentButton
            size="small"
            label={t('fulfilment.slip.action')}
            buildDocument={() => buildPackingSlip(parcel)}
          />
        )}
      </Card>
      <DeliveryCard buyerName={parcel.buyerName} address={address}>
        {address.phone ? <CallBuyerButton phone={address.phone} /> : null}
        <MessageBuyerButton parcelId={parcel.id} />
      </DeliveryCard>
      <Card>
        <ParcelTimeline parcel={parcel} />
      </Card>
      {status !== 'cancelled' && <EarningsCard parcel={parcel} />}
      <CancelParcelButton parcel={parcel} />
    </>
  );
}

export default function SellerParcelScreen() {
  const { id } = useLocalSearchParams();
  const query = useLiveDocument('parcels', id);
  const [parcelsToShip, setParcelsToShip] = useState(null);
  const parcel = query.data;
  const title = formatOrderTitle(parcel?.orderNumber);

  return (
    <Screen
      header={<Header title={title} fallbackHref="/seller/orders" />}
      footer={
        parcel &&
        isAwaitingDelivery(parcel) && <NextStepButton parcel={parcel} onShip={setParcelsToShip} />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{() => <ParcelDetail parcel={parcel} />}</QueryView>
      {parcelsToShip && (
        <ShipParcelsSheet parcels={parcelsToShip} onClose={() => setParcelsToShip(null)} />
      )}
    </Screen>
  );
}
