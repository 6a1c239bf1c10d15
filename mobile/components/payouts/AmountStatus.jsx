import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import Column from '../ui/Column';
import Pill from '../ui/Pill';
import Text from '../ui/Text';

const STATUS_TONES = {
  pending: 'waiting',
  requested: 'waiting',
  confirmed: 'success',
  paid: 'brand',
  void: 'neutral',
  failed: 'danger',
};

/** The trailing column of a commission's or payout's row. */
export default function AmountStatus({ amount, status }) {
  const { t } = useTranslation();
  const isCancelled = status === 'void' || status === 'failed';
  return (
    <Column align="flex-end" gap="xxs">
      <Text
        variant="bodyStrong"
        color={isCancelled ? 'secondary' : 'text'}
        strikethrough={isCancelled}
      >
        {formatMoney(amount)}
      </Text>
      <Pill label={t(`payouts.status.${status}`)} tone={STATUS_TONES[status]} />
    </Column>
  );
}
