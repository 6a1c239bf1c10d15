import { MAX_SEARCH_TEXT_LENGTH } from '@fyeka/domain/search';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useSearchText } from '../../hooks/useSearchText';
import ProductResults from '../search/ProductResults';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import StoreCover from './StoreCover';

function StoreProducts({ store }) {
  const { t } = useTranslation();
  const { text, typedText, setTypedText } = useSearchText();
  return (
    <ProductResults
      text={text}
      scope={{ storeId: store.id }}
      onClearText={() => setTypedText('')}
      header={
        <>
          <StoreCover store={store} />
          <SearchField
            placeholder={t('storefront.search')}
            value={typedText}
            onChangeText={setTypedText}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
          />
        </>
      }
    />
  );
}

function ClosedStore() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="store"
      title={t('storefront.closed.title')}
      message={t('storefront.closed.message')}
      actionLabel={t('home.browseAll')}
      onAction={() => router.dismissTo('/search')}
    />
  );
}

export default function StorefrontScreen({ storeId }) {
  const { t } = useTranslation();
  const query = useDocument('stores', storeId, { persist: 'public' });
  const isOpen = query.data?.status === 'active';
  return (
    <Screen
      scroll={!isOpen}
      width="wide"
      header={<Header title={query.data?.name ?? t('storefront.title')} />}
    >
      <QueryView query={query}>
        {(store) => (isOpen ? <StoreProducts store={store} /> : <ClosedStore />)}
      </QueryView>
    </Screen>
  );
}
