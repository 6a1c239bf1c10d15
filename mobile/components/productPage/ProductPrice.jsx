import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import PricePill from '../cart/PricePill';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ProductPrice({ price: { unitPrice, priceSource }, basePrice, product }) {
  const { t } = useTranslation();
  const { unit, wholesaleTiers } = product;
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
      {/* A pill at every quantity keeps the stepper from moving when a tier is reached. */}
      {priceSource === 'retail' && wholesaleTiers.length > 0 && (
        <Pill tone="neutral" label={t('product.priceSource.retail')} />
      )}
    </Row>
  );
}
