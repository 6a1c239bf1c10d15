import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCartLineCount } from '../../hooks/useCart';
import { useShareLink } from '../../hooks/useShareLink';
import SaveButton from '../products/SaveButton';
import BackButton from '../ui/BackButton';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';

export default function ProductToolbar({ product }) {
  const { t } = useTranslation();
  const { shareProduct } = useShareLink();
  const cartLineCount = useCartLineCount();
  return (
    <Row justify="space-between">
      <BackButton variant="floating" />
      <Row>
        <IconButton
          variant="floating"
          icon="share-social-outline"
          label={t('product.share')}
          onPress={() => shareProduct(product)}
        />
        <SaveButton variant="floating" productId={product.id} categoryId={product.categoryId} />
        <IconButton
          variant="floating"
          icon="cart-outline"
          label={t('tabs.cart')}
          badge={cartLineCount}
          onPress={() => router.dismissTo('/cart')}
        />
      </Row>
    </Row>
  );
}
