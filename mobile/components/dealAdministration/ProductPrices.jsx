import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { getAvailableStock } from '@fyeka/domain/stock';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';

export default function ProductPrices({ product }) {
  const { t } = useTranslation();
  return (
    <Card tone="neutral" gap="xs">
      {!product.wholesaleOnly && (
        <ValueRow
          label={t('dealAdmin.flashSales.retailPrice')}
          value={formatMoney(product.retailPrice)}
        />
      )}
      {product.wholesaleTiers.map(({ minQty, unitPrice }) => (
        <ValueRow
          key={minQty}
          label={t('dealAdmin.flashSales.tierPrice', { minQty })}
          value={formatMoney(unitPrice)}
        />
      ))}
      <ValueRow
        label={t('dealAdmin.flashSales.stock')}
        value={formatNumber(getAvailableStock(product))}
      />
    </Card>
  );
}
