import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CancelParcelButton from '../orders/CancelParcelButton';
import OrderLineRow from '../orders/OrderLineRow';
import OrderStatusPill from '../orders/OrderStatusPill';
import ParcelTimeline from '../orders/ParcelTimeline';
import ReturnRow from '../returns/ReturnRow';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import ListItem from '../ui/ListItem';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function AdminParcelCard({ parcel, returns }) {
  const { t } = useTranslation();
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
          <ReturnRow
            key={returnRequest.id}
            returnRequest={returnRequest}
            onPress={() => router.push(`/admin/return/${returnRequest.id}`)}
          />
        ))}
        <ListItem
          icon="storefront-outline"
          title={t('adminOrders.openStore')}
          onPress={() => router.push(`/admin/store/${storeId}`)}
        />
      </Column>
      <CancelParcelButton parcel={parcel} size="small" />
    </Card>
  );
}
