import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { clearViewedProducts, useHistoryStore } from '../../store/historyStore';
import ProductPicture from '../shop/ProductPicture';
import ScrollRow from '../ui/ScrollRow';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function RecentlyViewed() {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  const products = useHistoryStore((state) => state.viewedProducts);
  if (products.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('home.recentlyViewed')}
        actionLabel={t('search.clearHistory')}
        onAction={clearViewedProducts}
      />
      <ScrollRow>
        {products.map(({ id, title, image, categoryId }) => (
          <Touchable
            key={id}
            label={title}
            onPress={() => openProduct({ id, title, image, categoryId })}
            style={styles.tile}
          >
            <ProductPicture image={image} categoryId={categoryId} seed={id} />
            <Text variant="caption" numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 80, gap: SPACE.xs },
});
