import { formatMoney } from '@fyeka/domain/money';
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProductPage } from '../../hooks/useProductPage';
import { useProductSelection } from '../../hooks/useProductSelection';
import { useRecordProductView } from '../../hooks/useRecordProductView';
import { getProductPreview } from '../../lib/productPreview';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import ProductDetails from './ProductDetails';
import ProductFooter from './ProductFooter';
import ProductGallery from './ProductGallery';
import ProductHeading from './ProductHeading';
import ProductToolbar from './ProductToolbar';

/** What the tapped card already knew, shown until the page arrives. */
function ProductPreview({ preview, query, isFirstFrame }) {
  return (
    <>
      <ProductHeading product={preview} />
      <Text variant="display">{formatMoney(preview.price)}</Text>
      {!isFirstFrame && <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />} />}
    </>
  );
}

function MissingProductScreen({ query }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('product.title')} />}>
      <QueryView
        query={query}
        empty={
          <EmptyState
            illustration="search"
            title={t('product.removed.title')}
            message={t('product.removed.message')}
            actionLabel={t('product.removed.action')}
            onAction={() => router.dismissTo('/search')}
          />
        }
      />
    </Screen>
  );
}

export default function ProductScreen({ productId }) {
  const insets = useSafeAreaInsets();
  const preview = getProductPreview(productId);
  // The first frame after a card tap draws only the card's photo, title and price.
  const isFirstFrame = useDeferredValue(false, preview !== null);
  const query = useProductPage(productId, { subscribed: !isFirstFrame });
  const page = isFirstFrame ? undefined : query.data;
  const selection = useProductSelection(page);
  useRecordProductView(page?.product);

  const product = page === undefined ? preview : page?.product;
  if (!product) return <MissingProductScreen query={query} />;

  const images = page ? product.images : [preview.image].filter(Boolean);
  return (
    <Screen
      background="surface"
      header={<View style={{ height: insets.top }} />}
      cover={
        <ProductGallery images={images} categoryId={product.categoryId}>
          {!isFirstFrame && <ProductToolbar product={product} />}
        </ProductGallery>
      }
      footer={page && <ProductFooter page={page} selection={selection} />}
      onRefresh={query.refetch}
    >
      {page ? (
        <ProductDetails page={page} selection={selection} />
      ) : (
        <ProductPreview preview={preview} query={query} isFirstFrame={isFirstFrame} />
      )}
    </Screen>
  );
}
