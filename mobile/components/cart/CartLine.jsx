import { MAX_LINE_QTY } from '@fyeka/domain/limits';
import { formatMoney } from '@fyeka/domain/money';
import { getLineValue } from '@fyeka/domain/quote';
import { findVariant } from '@fyeka/domain/stock';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import ProductPicture from '../shop/ProductPicture';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { getLineName } from './getLineName';
import PricePill from './PricePill';

const PICTURE_SIZE = 68;

function UnitPrice({ line, unit }) {
  const { t } = useTranslation();
  const values = { price: line.unitPrice, unit: t(`units.name.${unit}`) };
  return (
    <Row wrap gap="xs">
      <Text variant="caption" color="secondary">
        {t(unit === 'piece' ? 'cart.unitPrice' : 'cart.unitPriceByUnit', values)}
      </Text>
      <PricePill priceSource={line.priceSource} />
    </Row>
  );
}

export default function CartLine({ line, catalog, onChangeQty }) {
  const { t } = useTranslation();
  const product = catalog.products[line.productId];
  const variant = product && findVariant(product, line.variantId);
  const name = getLineName(line, catalog);
  const hasPrice = line.unitPrice > 0;

  return (
    <Row gap="md" align="flex-start">
      <ProductPicture
        image={product?.images[0]}
        categoryId={product?.categoryId}
        size={PICTURE_SIZE}
      />
      <Column flex gap="xs">
        <Row gap="none" align="flex-start">
          <Touchable
            role="link"
            style={styles.details}
            onPress={() => router.push(`/product/${line.productId}`)}
          >
            <Text numberOfLines={2}>{product?.title ?? name}</Text>
            {variant && <Text variant="captionStrong">{variant.name}</Text>}
            {hasPrice && <UnitPrice line={line} unit={product.unit} />}
          </Touchable>
          <IconButton
            icon="close"
            color="secondary"
            label={t('cart.removeLine', { name })}
            style={styles.remove}
            onPress={() => onChangeQty(0)}
          />
        </Row>
        {hasPrice && (
          <Row wrap justify="space-between">
            <Stepper
              label={t('cart.quantityOf', { name })}
              value={line.qty}
              max={line.slashId ? 1 : MAX_LINE_QTY}
              onChange={onChangeQty}
            />
            <Text variant="largeStrong">{formatMoney(getLineValue(line))}</Text>
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: SPACE.xxs },
  // Aligns the icon, not its touch target, with the title and the card's edge.
  remove: { marginTop: -SPACE.md, marginRight: -SPACE.md },
});
