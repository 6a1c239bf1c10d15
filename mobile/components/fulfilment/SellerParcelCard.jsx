import { getCashDue, isAwaitingDelivery } from '@fyeka/domain/fulfilment';
import { formatNumber } from '@fyeka/domain/money';
import { formatCode } from '@fyeka/domain/text';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import { formatDeliveryAddress, formatLineTitle, formatShipment } from '../../lib/orderText';
import { STATUS_TONES } from '../orders/statusTones';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import NextStepButton from './NextStepButton';
import ParcelStatusPill from './ParcelStatusPill';

function ParcelSummary({ parcel }) {
  const { t } = useTranslation();
  const { district, region } = parcel.address;
  const [firstLine, ...otherLines] = parcel.lines;
  const cashDue = getCashDue(parcel);
  return (
    <Column gap="xxs">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{formatCode(parcel.orderNumber)}</Text>
        <ParcelStatusPill status={parcel.status} />
      </Row>
      <Text numberOfLines={1}>
        {otherLines.length > 0
          ? t('fulfilment.productCount', { count: parcel.lines.length })
          : `${formatNumber(firstLine.qty)} × ${formatLineTitle(firstLine)}`}
      </Text>
      <Text variant="caption" color="secondary">
        {joinDetails([
          parcel.buyerName,
          formatDeliveryAddress({ district, region }),
          formatShipment(parcel),
          formatTimeAgo(parcel.timeline.at(-1).at),
        ])}
      </Text>
      {cashDue > 0 && (
        <Text variant="bodyStrong">{t('fulfilment.collectCash', { amount: cashDue })}</Text>
      )}
    </Column>
  );
}

/** With `onToggle` the card is a checkbox; otherwise it opens the parcel and offers its next step. */
export default function SellerParcelCard({ parcel, onShip, isSelected, onToggle }) {
  const edge = STATUS_TONES[parcel.status];
  if (onToggle) {
    return (
      <Card edge={edge}>
        <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle(parcel.id)}>
          <Row gap="md">
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size="lg"
              color={isSelected ? 'brand' : 'secondary'}
            />
            <Column flex>
              <ParcelSummary parcel={parcel} />
            </Column>
          </Row>
        </Touchable>
      </Card>
    );
  }
  return (
    <Card
      edge={edge}
      onPress={() => router.push(`/seller/parcel/${parcel.id}`)}
      footer={
        isAwaitingDelivery(parcel) && (
          <NextStepButton parcel={parcel} onShip={onShip} variant="secondary" size="small" />
        )
      }
    >
      <ParcelSummary parcel={parcel} />
    </Card>
  );
}
