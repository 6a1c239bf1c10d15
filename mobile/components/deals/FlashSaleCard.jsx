import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Text from '../ui/Text';
import { formatDealEnd, formatDealTime } from './dealText';
import DiscountPill from './DiscountPill';
import SaleProgress from './SaleProgress';
import { toSalePreview } from './toSalePreview';

const COMPACT_WIDTH = 132;

/** `compact` is the fixed-width card of a horizontal strip; otherwise it fills a grid cell. */
export default function FlashSaleCard({ sale, compact, isUpcoming, showEnd = true }) {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      padded={false}
      gap="none"
      grow={!compact}
      style={compact && { width: COMPACT_WIDTH * Math.max(1, fontScale) }}
      onPress={() => openProduct(toSalePreview(sale, { isUpcoming }))}
    >
      <ProductPicture
        image={sale.image}
        categoryId={sale.categoryId}
        seed={sale.productId}
        aspectRatio={1.4}
        radius="none"
      >
        <DiscountPill sale={sale} solid={!isUpcoming} />
      </ProductPicture>
      <Column gap="xxs" style={styles.details}>
        <Text variant={compact ? 'caption' : 'body'} numberOfLines={compact ? 1 : 2}>
          {sale.title}
        </Text>
        <Text variant={compact ? 'bodyStrong' : 'largeStrong'} color="slash">
          {formatMoney(sale.salePrice)}
        </Text>
        {compact ? null : (
          <Text variant="caption" color="secondary" strikethrough>
            {formatMoney(sale.regularPrice)}
          </Text>
        )}
        <Column style={styles.status}>
          {isUpcoming ? (
            <Text variant="captionStrong" color="brand">
              {t('deals.starts', { when: formatDealTime(sale.startAt) })}
            </Text>
          ) : (
            <SaleProgress sale={sale} note={showEnd && formatDealEnd(sale.endAt)} />
          )}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  status: { marginTop: 'auto', paddingTop: SPACE.xxs },
});
