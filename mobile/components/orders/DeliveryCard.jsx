import { formatPhone } from '@fyeka/domain/phone';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/joinDetails';
import { formatDeliveryAddress } from '../../lib/orderText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function DeliveryCard({ buyerName, address, children }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row gap="md">
        <Icon name="location" size="lg" color="brand" />
        <Column flex>
          <Text variant="caption" color="secondary">
            {t('orders.deliverTo')}
          </Text>
          <Text selectable variant="bodyStrong">
            {joinDetails([buyerName, address.phone && formatPhone(address.phone)])}
          </Text>
          <Text selectable>{formatDeliveryAddress(address)}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
