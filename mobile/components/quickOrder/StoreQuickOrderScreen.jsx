import { MAX_SEARCH_TEXT_LENGTH } from '@fyeka/domain/search';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useQuickOrderProducts } from '../../hooks/useQuickOrder';
import { useSearchText } from '../../hooks/useSearchText';
import { getCachedCatalog } from '../../lib/cartCatalog';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import SearchField from '../ui/SearchField';
import QuickOrderForm from './QuickOrderForm';

export default function StoreQuickOrderScreen({ storeId }) {
  const { t } = useTranslation();
  const { text, typedText, setTypedText } = useSearchText();
  const products = useQuickOrderProducts({ storeId, text });
  const emptyCause = text ? 'search' : 'store';

  return (
    <QuickOrderForm
      products={products}
      header={
        <Header
          title={t('quickOrder.title')}
          subtitle={getCachedCatalog().stores[storeId]?.name}
          fallbackHref={`/store/${storeId}`}
        >
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder={t('storefront.search')}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
          />
        </Header>
      }
      empty={
        <EmptyState
          illustration={emptyCause}
          title={t(`quickOrder.empty.${emptyCause}.title`)}
          actionLabel={t(`quickOrder.empty.${emptyCause}.action`)}
          onAction={() => (text ? setTypedText('') : router.dismissTo('/'))}
        />
      }
    />
  );
}
