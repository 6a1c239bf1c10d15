import { isLowOnStock } from '@fyeka/domain/listing';
import { formatMoney } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/joinDetails';
import ProductPicture from '../shop/ProductPicture';
import Column from '../ui/Column';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { formatStock } from './formatStock';

const STATUS_TONES = {
  hiddenByOperator: 'danger',
  hiddenBySeller: 'neutral',
  soldOut: 'danger',
  lowStock: 'waiting',
  variantSoldOut: 'waiting',
};

function getStatus(listing) {
  if (listing.hiddenBy === 'operator') return 'hiddenByOperator';
  if (listing.hiddenBy === 'seller') return 'hiddenBySeller';
  if (listing.stock === 0) return 'soldOut';
  if (isLowOnStock(listing)) return 'lowStock';
  return listing.variants.some(({ stock }) => stock === 0) ? 'variantSoldOut' : null;
}

/** `listing` is an item of `listStoreListings`. */
export default function ListingSummary({ listing }) {
  const { t } = useTranslation();
  const status = getStatus(listing);
  return (
    <Row gap="md" align="flex-start">
      <ProductPicture image={listing.image} categoryId={listing.categoryId} size={64} />
      <Column flex gap="xxs">
        <Text numberOfLines={2}>{listing.title}</Text>
        <Row wrap>
          <Text variant="largeStrong">{formatMoney(listing.retailPrice)}</Text>
          {status && <Pill tone={STATUS_TONES[status]} label={t(`listings.status.${status}`)} />}
        </Row>
        <Text variant="caption" color="secondary">
          {joinDetails([formatStock(listing), listing.sku])}
        </Text>
      </Column>
    </Row>
  );
}
