import { useTranslation } from 'react-i18next';

import Column from '../ui/Column';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function SaleProgress({ sale: { qtySold, qtyLeft }, note }) {
  const { t } = useTranslation();
  const qtyLimit = qtySold + qtyLeft;
  return (
    <Column gap="xxs">
      <ProgressBar
        color="slash"
        value={qtySold}
        max={qtyLimit}
        label={t('deals.sold', { qtySold, qtyLimit })}
      />
      <Row wrap gap="xxs" justify="space-between">
        <Text variant="caption" color="secondary">
          {t('deals.qtyLeft', { count: qtyLeft })}
        </Text>
        {note ? (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}
