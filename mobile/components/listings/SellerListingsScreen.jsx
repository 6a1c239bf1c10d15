import { LISTING_FILTERS, LOW_STOCK_THRESHOLD, MAX_TITLE_LENGTH } from '@fyeka/domain/listing';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useStoreListings } from '../../hooks/useListings';
import { useSearchText } from '../../hooks/useSearchText';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import IconButton from '../ui/IconButton';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import Tabs from '../ui/Tabs';
import SellerListingCard from './SellerListingCard';
import StockSheet from './StockSheet';

const openNewListing = () => router.push('/seller/listing/new');
const setFilter = (filter) => router.setParams({ filter });

function NoListings() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="store"
      title={t('listings.empty.all.title')}
      message={t('listings.empty.all.message')}
      actionLabel={t('listings.empty.all.action')}
      onAction={openNewListing}
    >
      <Button
        variant="link"
        label={t('sellerMore.links.import')}
        onPress={() => router.push('/seller/import')}
      />
    </EmptyState>
  );
}

function NoMatches({ cause, onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={cause === 'search' ? 'search' : 'orders'}
      title={t(`listings.empty.${cause}.title`)}
      message={t(`listings.empty.${cause}.message`, { threshold: LOW_STOCK_THRESHOLD })}
      actionLabel={t('listings.empty.showAll')}
      onAction={onClear}
    />
  );
}

export default function SellerListingsScreen() {
  const { t } = useTranslation();
  const { storeId } = useAccount().profile;
  const params = useLocalSearchParams();
  const filter = LISTING_FILTERS.includes(params.filter) ? params.filter : 'all';
  const { text, typedText, setTypedText } = useSearchText();
  const listings = useStoreListings({ storeId, text, filter });
  const [stockListing, setStockListing] = useState(null);
  const isFiltered = text !== '' || filter !== 'all';

  function clearFilters() {
    setTypedText('');
    setFilter('all');
  }

  const header = (
    <>
      <Header
        large
        title={t('tabs.listings')}
        actions={
          <>
            <IconButton
              icon="cloud-upload-outline"
              label={t('listingImport.title')}
              onPress={() => router.push('/seller/import')}
            />
            <IconButton
              icon="download-outline"
              label={t('sellerExports.title')}
              onPress={() => router.push('/seller/export')}
            />
            <IconButton
              variant="primary"
              icon="add"
              label={t('listings.add')}
              onPress={openNewListing}
            />
          </>
        }
      >
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('listings.search')}
          maxLength={MAX_TITLE_LENGTH}
        />
      </Header>
      <Tabs
        options={LISTING_FILTERS.map((value) => ({ value, label: t(`listings.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
      <PagedList
        key={`${filter}:${text}`}
        query={listings}
        renderItem={({ item }) => (
          <SellerListingCard listing={item} onChangeStock={setStockListing} />
        )}
        empty={
          isFiltered ? (
            <NoMatches cause={text ? 'search' : filter} onClear={clearFilters} />
          ) : (
            <NoListings />
          )
        }
      />
      {stockListing && (
        <StockSheet
          listing={listings.data?.find(({ id }) => id === stockListing.id) ?? stockListing}
          onClose={() => setStockListing(null)}
        />
      )}
    </Screen>
  );
}
