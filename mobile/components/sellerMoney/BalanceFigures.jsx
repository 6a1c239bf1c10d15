import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import Column from '../ui/Column';
import Divider from '../ui/Divider';
import FittedText from '../ui/FittedText';
import Text from '../ui/Text';
import ValueRow from '../ui/ValueRow';

/** A store's `balance`, as the seller and the operator both see it. Goes in a Card. */
export default function BalanceFigures({ balance }) {
  const { t } = useTranslation();
  const fields = ['pending', balance.requested > 0 && 'requested', 'paid', 'cashCollected'];
  return (
    <>
      <Column accessible>
        <Text color="secondary">{t('payouts.balance.available')}</Text>
        <FittedText variant="display" color={balance.available < 0 ? 'danger' : 'text'}>
          {formatMoney(balance.available)}
        </FittedText>
      </Column>
      <Divider />
      {fields.filter(Boolean).map((field) => (
        <ValueRow
          key={field}
          label={t(`payouts.balance.${field}`)}
          value={formatMoney(balance[field])}
        />
      ))}
    </>
  );
}
