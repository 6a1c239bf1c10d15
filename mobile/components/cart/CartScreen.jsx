import { groupBy } from '@fyeka/domain/collections';
import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDefaultRegion } from '../../hooks/useAddresses';
import { useCartLines } from '../../hooks/useCart';
import { useCartQuote } from '../../hooks/useCartQuote';
import { useCartVoucher } from '../../hooks/useCartVoucher';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import Button from '../ui/Button';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import CartStoreCard from './CartStoreCard';
import OrderBlocker from './OrderBlocker';
import QuoteRows from './QuoteRows';
import VoucherCard from './VoucherCard';

const MAX_SKELETON_ROWS = 4;

function UnpricedLines({ lineCount, query }) {
  const { t } = useTranslation();
  if (query.isFetching) return <ListSkeleton rowCount={Math.min(lineCount, MAX_SKELETON_ROWS)} />;
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      message={t('cart.unpriced', { count: lineCount })}
      actionLabel={query.isError ? t('common.retry') : null}
      onAction={query.refetch}
    />
  );
}

function FilledCart({ header, lines }) {
  const { t } = useTranslation();
  const cartVoucher = useCartVoucher();
  const { query, catalog, quote, unpricedLines, hasDelivery, canOrder } = useCartQuote(lines, {
    voucher: cartVoucher.voucher,
    region: useDefaultRegion(),
    persist: 'private',
    // The tab stays mounted: it fetches nothing while hidden, and refreshes stale prices when shown.
    enabled: useIsFocused(),
  });
  const openCheckout = useRequireAccount(() => router.navigate('/checkout'));

  const footer = (
    <>
      <OrderBlocker lines={quote.lines} />
      <Button
        label={t('cart.checkout', { total: quote.total })}
        disabled={!canOrder}
        onPress={openCheckout}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      {[...groupBy(quote.lines, (line) => line.storeId)].map(([storeId, storeLines]) => (
        <CartStoreCard
          key={storeId}
          store={catalog.stores[storeId]}
          lines={storeLines}
          catalog={catalog}
        />
      ))}
      {unpricedLines.length > 0 && <UnpricedLines lineCount={unpricedLines.length} query={query} />}
      <VoucherCard cartVoucher={cartVoucher} quote={quote} />
      <Card>
        <QuoteRows quote={quote} hasDelivery={hasDelivery} />
      </Card>
    </Screen>
  );
}

export default function CartScreen() {
  const { t } = useTranslation();
  const lines = useCartLines();
  const header = <Header large title={t('tabs.cart')} />;
  if (lines.length > 0) return <FilledCart header={header} lines={lines} />;

  return (
    <Screen header={header}>
      <EmptyState
        illustration="cart"
        title={t('cart.empty.title')}
        message={t('cart.empty.message')}
        actionLabel={t('cart.empty.action')}
        onAction={() => router.navigate('/')}
      />
    </Screen>
  );
}
