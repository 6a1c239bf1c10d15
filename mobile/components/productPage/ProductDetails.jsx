import { getAvailableStock } from '@fyeka/domain/stock';
import { useTranslation } from 'react-i18next';

import SimilarProducts from '../products/SimilarProducts';
import ReportButton from '../reports/ReportButton';
import SlashOfferCard from '../slash/SlashOfferCard';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';
import FlashSaleBanner from './FlashSaleBanner';
import ProductHeading from './ProductHeading';
import ProductPrice from './ProductPrice';
import ProductReviews from './ProductReviews';
import ProductVouchers from './ProductVouchers';
import QuantityPicker from './QuantityPicker';
import SellerInfo from './SellerInfo';
import TierCards from './TierCards';

export default function ProductDetails({ page, selection }) {
  const { t } = useTranslation();
  const { product, store, flashSales, slashRule, reviews } = page;
  const { lines, isSoldOut } = selection;
  const canSelectTier = product.variants.length === 0 && !isSoldOut;
  const slashVariantId = lines.length === 1 ? lines[0].variantId : null;

  return (
    <>
      <ProductHeading
        product={product}
        stockText={
          isSoldOut
            ? t('product.soldOut')
            : t('product.inStock', { qty: getAvailableStock(product) })
        }
      />
      <ProductPrice price={selection.price} basePrice={selection.basePrice} product={product} />
      {!isSoldOut && <FlashSaleBanner flashSales={flashSales} now={selection.now} />}
      <TierCards
        product={product}
        qty={selection.totalQty}
        onSelectQty={canSelectTier ? (qty) => selection.setQty(null, qty) : null}
      />
      {!isSoldOut && <QuantityPicker product={product} selection={selection} />}
      <SlashOfferCard product={product} rule={slashRule} variantId={slashVariantId} />
      {!isSoldOut && <ProductVouchers />}
      <SellerInfo store={store} />
      {product.description ? (
        <>
          <SectionHeader title={t('product.description')} />
          <Text>{product.description}</Text>
        </>
      ) : null}
      <ProductReviews product={product} reviews={reviews} />
      <SimilarProducts product={product} />
      <ReportButton
        kind="listing"
        targetId={product.id}
        authorId={store.ownerId}
        excerpt={product.title}
      />
    </>
  );
}
