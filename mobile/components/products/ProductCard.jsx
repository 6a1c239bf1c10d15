import { formatMoney } from '@fyeka/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenProduct } from '../../hooks/useOpenProduct';
import { useServerTime } from '../../hooks/useServerTime';
import DiscountPill from '../deals/DiscountPill';
import ProductPicture from '../shop/ProductPicture';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

const PICTURE_ASPECT_RATIO = 4 / 3;

/** A cached card can outlive its flash sale. */
function useCurrentCard(item) {
  const { flash, ...regularCard } = item;
  const now = useServerTime(flash ? [flash.endAt] : []);
  return flash && now >= flash.endAt ? { ...regularCard, price: flash.regularPrice } : item;
}

function StatusPill({ card: { isSoldOut, flash, price } }) {
  const { t } = useTranslation();
  if (isSoldOut) return <Pill solid tone="neutral" label={t('productCard.soldOut')} />;
  if (!flash) return null;
  return <DiscountPill sale={{ regularPrice: flash.regularPrice, salePrice: price }} />;
}

function PriceLines({ card: { price, flash, unit, tier, minQty } }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row wrap gap="xs" align="baseline">
        <Text variant="largeStrong" color={flash ? 'slash' : 'text'}>
          {formatMoney(price)}
        </Text>
        {unit ? (
          <Text variant="caption" color="secondary">
            / {t(`units.name.${unit}`)}
          </Text>
        ) : null}
      </Row>
      {flash ? (
        <Text variant="caption" color="secondary" strikethrough>
          {formatMoney(flash.regularPrice)}
        </Text>
      ) : null}
      {minQty ? (
        <Text variant="caption" color="success">
          {t('productCard.minimum', { minQty })}
        </Text>
      ) : null}
      {tier && tier.unitPrice < price ? (
        <Text variant="caption" color="success">
          {t('productCard.tier', tier)}
        </Text>
      ) : null}
    </Column>
  );
}

function Rating({ card: { ratingAvg, ratingCount } }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="star" size="xs" color="slash" label={t('productCard.rating')} />
      <Text variant="caption" color="secondary">
        {t('productCard.ratingValue', { average: ratingAvg.toFixed(1), ratingCount })}
      </Text>
    </Row>
  );
}

/**
 * @param {object} props
 * @param {import('@fyeka/domain/productCard').ProductCard} props.item
 * @param {string} [props.reason] Why the product is recommended.
 * @param {() => void} [props.onOpen] Called before the product's page opens.
 */
function ProductCard({ item, reason, onOpen, footer, style }) {
  const card = useCurrentCard(item);
  const openProduct = useOpenProduct();

  function handlePress() {
    onOpen?.();
    openProduct(card);
  }

  return (
    <Card grow padded={false} gap="none" onPress={handlePress} footer={footer} style={style}>
      <ProductPicture
        image={card.image}
        categoryId={card.categoryId}
        seed={card.id}
        aspectRatio={PICTURE_ASPECT_RATIO}
        radius="none"
      >
        <StatusPill card={card} />
      </ProductPicture>
      <Column gap="xs" padding="md">
        <Text numberOfLines={2}>{card.title}</Text>
        <PriceLines card={card} />
        {card.ratingCount ? <Rating card={card} /> : null}
        {reason ? <Pill label={reason} /> : null}
      </Column>
    </Card>
  );
}

export default memo(ProductCard);
