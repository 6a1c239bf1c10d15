import { COMMISSION_PERCENT } from '@fyeka/domain/commission';
import { useTranslation } from 'react-i18next';

import QuantityField from '../shop/QuantityField';
import Card from '../ui/Card';

export default function FeeFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <QuantityField
        control={control}
        name="platformFeePercent"
        suffix="%"
        label={t('shopSettings.labels.platformFeePercent')}
        hint={t('shopSettings.hints.platformFeePercent', { commissionPercent: COMMISSION_PERCENT })}
      />
    </Card>
  );
}
