import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBoughtProducts } from '../../hooks/useQuickOrder';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import QuickOrderForm from './QuickOrderForm';

export default function BoughtBeforeScreen() {
  const { t } = useTranslation();
  const products = useBoughtProducts();
  // A page of repeated orders adds no row, and so does not trigger the next page.
  const olderOrdersButton = products.hasNextPage && !products.isFetching && (
    <Button
      variant="link"
      label={t('quickOrder.olderOrders')}
      onPress={() => products.fetchNextPage()}
    />
  );

  return (
    <QuickOrderForm
      products={products}
      header={
        <Header
          title={t('quickOrder.title')}
          subtitle={t('quickOrder.boughtBefore')}
          fallbackHref="/orders"
        />
      }
      listFooter={olderOrdersButton}
      empty={
        <EmptyState
          illustration="orders"
          title={t('quickOrder.empty.history.title')}
          message={t('quickOrder.empty.history.message')}
          actionLabel={t('cart.empty.action')}
          onAction={() => router.dismissTo('/')}
        />
      }
    />
  );
}
