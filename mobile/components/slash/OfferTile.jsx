import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { useOpenProduct } from '../../hooks/useOpenProduct';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Pill from '../ui/Pill';
import Text from '../ui/Text';

export default function OfferTile({ offer, style }) {
  const { t } = useTranslation();
  const openProduct = useOpenProduct();
  const { id, title, image, categoryId, floorPrice, startPrice } = offer;
  const helperText = t('slash.offer.friends', { count: offer.helpersNeeded });
  return (
    <Card
      grow
      padded={false}
      gap="none"
      style={style}
      label={`${title}, ${t('slash.offer.title', { price: floorPrice })}, ${helperText}`}
      onPress={() => openProduct({ id, title, image, categoryId })}
    >
      <ProductPicture image={image} categoryId={categoryId} aspectRatio={1.25} radius="none">
        <Pill solid tone="slash" icon="cut" label={helperText} />
      </ProductPicture>
      <Column padding="md" gap="xxs">
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="largeStrong" color="slash">
          {formatMoney(floorPrice)}
        </Text>
        <Text variant="caption" color="secondary">
          {t('slash.startPrice', { price: startPrice })}
        </Text>
      </Column>
    </Card>
  );
}
