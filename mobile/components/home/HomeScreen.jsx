import { getCategoryName, getRootCategoryId } from '@fyeka/domain/categories';
import { router } from 'expo-router';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useHome } from '../../hooks/useHome';
import { useRecommendations } from '../../hooks/useRecommendations';
import FlashSaleStrip from '../deals/FlashSaleStrip';
import VoucherBanners from '../deals/VoucherBanners';
import ProductCard from '../products/ProductCard';
import ProductStrip from '../products/ProductStrip';
import Button from '../ui/Button';
import Column from '../ui/Column';
import PagedList from '../ui/PagedList';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import CategoryTiles from './CategoryTiles';
import EmptyFeed from './EmptyFeed';
import HomeHero from './HomeHero';
import HomeSkeleton from './HomeSkeleton';
import OfficialStores from './OfficialStores';
import RecentlyViewed from './RecentlyViewed';

const openSearch = () => router.navigate('/search');
const openInterests = () => router.push('/interests');

function HomeSections({ home, feed, hasRecommendations }) {
  const { t } = useTranslation();
  const { categories: rankedCategories = [], brands = [] } = feed.firstPage ?? {};
  return (
    <>
      <CategoryTiles
        categories={home.categories}
        rankedIds={rankedCategories.map(({ id }) => getRootCategoryId(id))}
      />
      <FlashSaleStrip flashSales={home.flashSales} />
      <VoucherBanners vouchers={home.vouchers} />
      <OfficialStores stores={home.officialStores} recommendedStores={brands} />
      <RecentlyViewed />
      <SectionHeader
        title={t('home.recommended')}
        actionLabel={t('home.editInterests')}
        onAction={hasRecommendations ? openInterests : undefined}
      />
      {!hasRecommendations && <EmptyFeed feed={feed} categories={home.categories} />}
      {!hasRecommendations && home.popularProducts.length > 0 && (
        <SectionHeader title={t('home.popular')} onAction={openSearch} />
      )}
    </>
  );
}

/** The grid holds the recommended products or, while there are none, the popular ones. */
function HomeList({ home, feed, onRefresh }) {
  const { t, i18n } = useTranslation();
  const { categories, popularProducts } = home;
  const hasRecommendations = feed.data?.length > 0;

  function describeReason({ source, categoryId }) {
    const category = categories.find(({ id }) => id === categoryId);
    return (
      category && t(`home.reason.${source}`, { category: getCategoryName(category, i18n.language) })
    );
  }

  return (
    <PagedList
      grid
      query={hasRecommendations ? feed : { data: popularProducts }}
      renderItem={({ item }) => (
        <ProductCard item={item} reason={item.reason && describeReason(item.reason)} />
      )}
      onRefresh={onRefresh}
      header={<HomeSections home={home} feed={feed} hasRecommendations={hasRecommendations} />}
      footer={
        popularProducts.length > 0 && (
          <>
            {hasRecommendations && !feed.hasNextPage && (
              <ProductStrip title={t('home.popular')} items={popularProducts} />
            )}
            <Button variant="secondary" label={t('home.browseAll')} onPress={openSearch} />
          </>
        )
      }
    />
  );
}

// HomeContent renders on each change of focus, and a query result is a new object on each render.
const MemoizedHomeList = memo(
  HomeList,
  (previous, next) =>
    previous.home === next.home &&
    previous.onRefresh === next.onRefresh &&
    shallow(previous.feed, next.feed),
);

function HomeContent() {
  // Both queries start here, so that they share one round trip.
  const homeQuery = useHome();
  const feed = useRecommendations();
  const { refetch: refetchHome } = homeQuery;
  const { refetch: refetchFeed, isEnabled: hasFeed } = feed;
  const refreshHome = useCallback(
    () => Promise.all([refetchHome(), hasFeed && refetchFeed()]),
    [refetchHome, refetchFeed, hasFeed],
  );

  return (
    <Column flex gap="md" padding={homeQuery.data ? 'none' : 'lg'}>
      <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => <MemoizedHomeList home={home} feed={feed} onRefresh={refreshHome} />}
      </QueryView>
    </Column>
  );
}

export default function HomeScreen() {
  return (
    <Screen scroll={false} width="wide" header={<HomeHero />}>
      <HomeContent />
    </Screen>
  );
}
