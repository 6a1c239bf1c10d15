import { formatPhone } from '@fyeka/domain/phone';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { callPhone } from '../../lib/callPhone';
import { joinDetails } from '../../lib/joinDetails';
import ParcelTimeline from '../orders/ParcelTimeline';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Text from '../ui/Text';

function ContactItem({ actor, name, phone }) {
  const { t } = useTranslation();
  return (
    <ListItem
      icon="call-outline"
      title={joinDetails([t(`returns.actor.${actor}`), name])}
      subtitle={phone && formatPhone(phone)}
      onPress={phone ? () => callPhone(phone) : undefined}
    />
  );
}

/** The numbers of both sides and the parcel's delivery record. */
export default function DisputeEvidence({ returnRequest, buyerPhone }) {
  const { t } = useTranslation();
  const { parcelId, storeId, storeName, buyerName, paymentMethod } = returnRequest;
  const parcelQuery = useDocument('parcels', parcelId);
  const storePhone = useDocument('storeContacts', storeId).data?.phone;

  return (
    <>
      <Card gap="none">
        <ContactItem actor="buyer" name={buyerName} phone={buyerPhone} />
        <ContactItem actor="seller" name={storeName} phone={storePhone} />
      </Card>
      <QueryView query={parcelQuery} skeleton={<ListSkeleton rowCount={1} />}>
        {(parcel) => (
          <Card>
            <Text variant="bodyStrong">
              {joinDetails([t('queues.disputes.parcel'), t(`orders.method.${paymentMethod}`)])}
            </Text>
            <ParcelTimeline parcel={parcel} />
          </Card>
        )}
      </QueryView>
    </>
  );
}
