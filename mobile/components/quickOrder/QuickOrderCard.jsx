import { getLineId } from '@fyeka/domain/cartLines';
import { listPriceRanges } from '@fyeka/domain/pricing';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import QuantityRow from './QuantityRow';

export default function QuickOrderCard({ product, pricedLines, onChangeLine }) {
  const { t } = useTranslation();
  const unit = t(`units.name.${product.unit}`);
  const prices = listPriceRanges(product).map(({ minQty, unitPrice: price }, index) => {
    if (index > 0) return t('quickOrder.tier', { minQty, price });
    return t(minQty > 1 ? 'quickOrder.minimumTier' : 'cart.unitPriceByUnit', {
      minQty,
      price,
      unit,
    });
  });
  const variants = product.variants.length > 0 ? product.variants : [null];

  return (
    <Card>
      <ListItem
        leading={
          <ProductPicture
            image={product.images[0]}
            categoryId={product.categoryId}
            seed={product.id}
            size={SIZES.touch}
          />
        }
        title={product.title}
        subtitle={prices.join('\n')}
        chevron={false}
        onPress={() => router.push(`/product/${product.id}`)}
      />
      {variants.map((variant) => (
        <QuantityRow
          key={getLineId({ productId: product.id, variantId: variant?.id })}
          product={product}
          variant={variant}
          pricedLines={pricedLines}
          onChangeLine={onChangeLine}
        />
      ))}
    </Card>
  );
}
