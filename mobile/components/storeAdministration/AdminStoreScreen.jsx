import { MAX_TITLE_LENGTH } from '@fyeka/domain/listing';
import { isStoreApplication } from '@fyeka/domain/store';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreListings } from '../../hooks/useListings';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useSearchText } from '../../hooks/useSearchText';
import HideListingSheet from '../listings/HideListingSheet';
import ModeratedListingCard from '../listings/ModeratedListingCard';
import StoreBalanceCard from '../sellerMoney/StoreBalanceCard';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import SectionHeader from '../ui/SectionHeader';
import StoreReviewCard from './StoreReviewCard';

function StoreReview({ store }) {
  const { t } = useTranslation();
  const { text, typedText, setTypedText } = useSearchText();
  const listings = useStoreListings({ storeId: store.id, text, filter: 'all' });
  const [listingToHide, setListingToHide] = useState(null);

  const header = (
    <>
      <StoreReviewCard store={store} />
      {!isStoreApplication(store) && <StoreBalanceCard store={store} />}
      <SectionHeader title={t('tabs.listings')} />
      {!isStoreApplication(store) && (
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('listings.search')}
          maxLength={MAX_TITLE_LENGTH}
        />
      )}
    </>
  );
  const emptyKey = text ? 'listings.empty.search' : 'adminStores.noListings';

  return (
    <>
      <PagedList
        query={listings}
        header={header}
        renderItem={({ item }) => <ModeratedListingCard listing={item} onHide={setListingToHide} />}
        empty={
          <EmptyState
            illustration="orders"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
      {listingToHide && (
        <HideListingSheet listing={listingToHide} onClose={() => setListingToHide(null)} />
      )}
    </>
  );
}

export default function AdminStoreScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const store = useLiveDocument('stores', id);
  return (
    <Screen
      scroll={false}
      padded={!store.data}
      header={<Header title={t('adminStores.storeTitle')} fallbackHref="/admin/stores" />}
    >
      <QueryView query={store}>{(data) => <StoreReview store={data} />}</QueryView>
    </Screen>
  );
}
