import { findTopSale } from '@fyeka/domain/flashSales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { refreshDeals, useDeals, useDealsByStatus, useLaterDeals } from '../../hooks/useDeals';
import SlashSection from '../slash/SlashSection';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import PagedListFooter from '../ui/PagedListFooter';
import Screen from '../ui/Screen';
import ScrollRow from '../ui/ScrollRow';
import SectionHeader from '../ui/SectionHeader';
import FlashSaleCard from './FlashSaleCard';
import TopDealCard from './TopDealCard';
import VoucherBanners from './VoucherBanners';

const renderSale = ({ item }) => <FlashSaleCard sale={item} />;

function VoucherSection({ firstPage: { vouchers = [], voucherCursor } = {} }) {
  const { t } = useTranslation();
  const laterVouchers = useLaterDeals('vouchers', voucherCursor);
  const { liveDeals } = useDealsByStatus([...vouchers, ...laterVouchers.data]);
  if (liveDeals.length === 0 && !laterVouchers.hasNextPage) return null;
  return (
    <>
      <SectionHeader title={t('deals.vouchers')} />
      <VoucherBanners showAll vouchers={liveDeals} />
      <PagedListFooter query={laterVouchers} />
    </>
  );
}

function UpcomingSection({ sales, laterSales }) {
  const { t } = useTranslation();
  if (sales.length === 0 && !laterSales.hasNextPage) return null;
  return (
    <>
      <SectionHeader title={t('deals.comingUp')} />
      <ScrollRow gap="sm">
        {sales.map((sale) => (
          <FlashSaleCard key={sale.id} compact isUpcoming sale={sale} />
        ))}
      </ScrollRow>
      <PagedListFooter query={laterSales} />
    </>
  );
}

function NoFlashSales() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="flash"
      title={t('deals.empty.title')}
      message={t('deals.empty.message')}
      actionLabel={t('deals.empty.action')}
      onAction={() => router.navigate('/search')}
    />
  );
}

export default function DealsScreen() {
  const { t } = useTranslation();
  const deals = useDeals();
  const laterSales = useLaterDeals('upcomingSales', deals.firstPage?.upcomingCursor);
  const { liveDeals, scheduledDeals } = useDealsByStatus(deals.data?.concat(laterSales.data));
  // Chosen from the first page, so that loading more does not replace it.
  const firstPageSales = useDealsByStatus(deals.firstPage?.items).liveDeals;
  const topDeal = findTopSale(firstPageSales);
  const otherSales = liveDeals.filter((sale) => sale.id !== topDeal?.id);
  const liveProductIds = new Set(liveDeals.map((sale) => sale.productId));
  const upcomingSales = scheduledDeals.filter((sale) => !liveProductIds.has(sale.productId));

  return (
    <Screen scroll={false} header={<Header large title={t('tabs.deals')} />}>
      <PagedList
        grid
        query={{ ...deals, data: deals.data && otherSales }}
        renderItem={renderSale}
        // Pages load by button only, so that the sections below stay within reach.
        onEndReached={null}
        onRefresh={refreshDeals}
        empty={topDeal ? null : <NoFlashSales />}
        header={
          <>
            {topDeal && <TopDealCard sale={topDeal} />}
            <VoucherSection firstPage={deals.firstPage} />
            {otherSales.length > 0 && <SectionHeader title={t('deals.flashSales')} />}
          </>
        }
        footer={
          <>
            <UpcomingSection sales={upcomingSales} laterSales={laterSales} />
            <SlashSection />
          </>
        }
      />
    </Screen>
  );
}
