import { useTranslation } from 'react-i18next';

import { listTotalRows } from '../../lib/orderText';
import Card from '../ui/Card';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

export default function OrderTotalsCard({ order, parcels }) {
  const { t } = useTranslation();
  return (
    <Card>
      {listTotalRows(order, parcels).map(({ name, label, value, isStrong }) => (
        <ValueRow
          key={name}
          label={label}
          value={value}
          variant={isStrong ? 'strong' : 'plain'}
          color={name === 'voucher' ? 'success' : 'text'}
        />
      ))}
      <Text variant="caption" color="secondary">
        {t(`orders.method.${order.paymentMethod}`)}
      </Text>
    </Card>
  );
}
