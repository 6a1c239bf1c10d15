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
import ProductDetails from './ProductDetails';
import ProductFooter from './ProductFooter';
import ProductGallery from './ProductGallery';
import ProductPreview, { PreviewSummary } from './ProductPreview';
import ProductToolbar from './ProductToolbar';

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

function ProductPage({ productId, preview }) {
  const insets = useSafeAreaInsets();
  const query = useProductPage(productId);
  const page = query.data;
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
          <ProductToolbar product={product} />
        </ProductGallery>
      }
      footer={page && <ProductFooter page={page} selection={selection} />}
      onRefresh={query.refetch}
    >
      {page ? (
        <ProductDetails page={page} selection={selection} />
      ) : (
        <>
          <PreviewSummary preview={preview} />
          <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />} />
        </>
      )}
    </Screen>
  );
}

export default function ProductScreen({ productId }) {
  const preview = getProductPreview(productId);
  const isFirstFrame = useDeferredValue(false, preview !== null);
  if (preview && isFirstFrame) return <ProductPreview preview={preview} />;
  return <ProductPage productId={productId} preview={preview} />;
}
