import { formatMoney } from '@fyeka/domain/money';
import { listPriceRanges } from '@fyeka/domain/pricing';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function formatRange(t, { minQty, maxQty }, unit) {
  if (maxQty === minQty) return t(`units.count.${unit}`, { count: minQty });
  return t(maxQty === null ? 'product.tierOpenRange' : 'product.tierRange', { minQty, maxQty });
}

/** Highlights the price range of `qty`. With `onSelectQty`, a card selects its least quantity. */
export default function TierCards({ product, qty, onSelectQty }) {
  const { t } = useTranslation();
  const ranges = listPriceRanges(product);
  if (ranges.length < 2) return null;

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('product.priceSource.wholesale')}>
      {ranges.map((range) => {
        const isSelected = qty >= range.minQty && qty <= (range.maxQty ?? Infinity);
        return (
          <Touchable
            key={range.minQty}
            role="radio"
            aria-checked={isSelected}
            disabled={!onSelectQty}
            style={[styles.card, isSelected && styles.selected]}
            onPress={() => onSelectQty(range.minQty)}
          >
            <Text variant="caption" color="secondary" align="center">
              {formatRange(t, range, product.unit)}
            </Text>
            <Text variant="bodyStrong" align="center">
              {formatMoney(range.unitPrice)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '30%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: RADIUS.button,
  },
  selected: { borderColor: COLORS.brand, backgroundColor: COLORS.brandTint },
});
