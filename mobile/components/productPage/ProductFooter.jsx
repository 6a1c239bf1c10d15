import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import PurchaseButtons from './PurchaseButtons';

export default function ProductFooter({ page: { product, store }, selection }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const messageSeller = useRequireAccount(() =>
    router.push(`/chat/new?storeId=${store.id}&productId=${product.id}`),
  );

  if (store.ownerId === uid) {
    return (
      <Notice
        icon="storefront-outline"
        message={t('product.ownListing')}
        actionLabel={t('product.editListing')}
        onAction={() => router.push(`/seller/listing/${product.id}`)}
      />
    );
  }
  return (
    <Row>
      <IconButton
        variant="tinted"
        icon="chatbubble-outline"
        label={t('product.messageSeller')}
        onPress={() => messageSeller()}
      />
      {selection.isSoldOut ? (
        <Button flex disabled label={t('product.soldOut')} />
      ) : (
        <PurchaseButtons product={product} selection={selection} />
      )}
    </Row>
  );
}
