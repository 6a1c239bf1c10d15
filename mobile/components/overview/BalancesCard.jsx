import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import Text from '../ui/Text';

const BALANCE_NAMES = [
  'owedToBuyers',
  'owedToSellers',
  'owedToEarners',
  'heldForOrders',
  'owedByStores',
];

export default function BalancesCard({ balances }) {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      {BALANCE_NAMES.map((name) => (
        <ListItem
          key={name}
          title={t(`overview.balances.${name}.title`)}
          subtitle={t(`overview.balances.${name}.subtitle`)}
          trailing={<Text variant="bodyStrong">{formatMoney(balances[name])}</Text>}
        />
      ))}
    </Card>
  );
}
