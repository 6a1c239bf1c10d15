import { formatMoney } from '@fyeka/domain/money';
import { explainEntry } from '@fyeka/domain/statement';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../lib/dates';
import { joinDetails } from '../../lib/joinDetails';
import { formatOrderTitle } from '../../lib/orderText';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import ValueRow from '../ui/ValueRow';

// `route` opens the entry's cause.
const ENTRY_STYLES = {
  deliveredPrepaid: { icon: 'cube-outline', tone: 'transit', route: 'parcel' },
  deliveredCash: { icon: 'cash-outline', tone: 'transit', route: 'parcel' },
  cashDeliveryVoided: { icon: 'close-circle-outline', tone: 'danger', route: 'parcel' },
  returnReceived: { icon: 'arrow-undo-outline', tone: 'waiting', route: 'return' },
  fundsReleased: { icon: 'lock-open-outline', tone: 'success', route: 'parcel' },
  payoutRequested: { icon: 'time-outline', tone: 'brand' },
  payoutPaid: { icon: 'wallet-outline', tone: 'brand' },
  payoutFailed: { icon: 'alert-circle-outline', tone: 'danger' },
  debtRepaid: { icon: 'checkmark-done-outline', tone: 'success' },
};

export default function StatementCard({ entry }) {
  const { t } = useTranslation();
  const { kind, causeId, orderNumber, createdAt } = entry;
  const { icon, tone, route } = ENTRY_STYLES[kind];
  const { account, amount, parts } = explainEntry(entry);
  const isIncrease = amount > 0 && account !== 'cash';
  return (
    <Card gap="xs">
      <ListItem
        icon={icon}
        tone={tone}
        title={t(`sellerMoney.entry.${kind}`)}
        subtitle={joinDetails([
          orderNumber && formatOrderTitle(orderNumber),
          formatDateTime(createdAt),
        ])}
        onPress={route && (() => router.push(`/seller/${route}/${causeId}`))}
      />
      {parts.map((part) => (
        <ValueRow
          key={part.name}
          color="secondary"
          label={t(`sellerMoney.part.${part.name}`)}
          value={formatMoney(part.amount)}
        />
      ))}
      <ValueRow
        variant="strong"
        color={isIncrease ? 'success' : 'text'}
        label={t(`sellerMoney.account.${account}`)}
        value={`${isIncrease ? '+' : ''}${formatMoney(amount)}`}
      />
    </Card>
  );
}
