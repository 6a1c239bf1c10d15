import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import PricePill from '../cart/PricePill';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ProductPrice({ price: { unitPrice, priceSource }, basePrice, unit }) {
  const { t } = useTranslation();
  return (
    <Row wrap aria-live="polite">
      <Text variant="display" color={priceSource === 'flash' ? 'slash' : 'text'}>
        {formatMoney(unitPrice)}
      </Text>
      {unit !== 'piece' && (
        <Text color="secondary">{t('product.perUnit', { unit: t(`units.name.${unit}`) })}</Text>
      )}
      {unitPrice < basePrice && (
        <Text strikethrough color="secondary">
          {formatMoney(basePrice)}
        </Text>
      )}
      <PricePill priceSource={priceSource} labelsKey="product.priceSource" />
    </Row>
  );
}
