import { MAX_NOTE_LENGTH } from '@fyeka/domain/limits';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrderSearch } from '../../hooks/useOperator';
import { useSearchText } from '../../hooks/useSearchText';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import SectionHeader from '../ui/SectionHeader';
import OrderResultCard from './OrderResultCard';

export default function OrderSearchScreen() {
  const { t } = useTranslation();
  const { text: initialText = '' } = useLocalSearchParams();
  const { text, typedText, setTypedText } = useSearchText(String(initialText));
  const query = useOrderSearch(text);
  const emptyKey = text ? 'adminOrders.noMatch' : 'adminOrders.empty';
  const hasRecentOrders = text === '' && query.data?.length > 0;

  return (
    <Screen
      scroll={false}
      header={
        <Header title={t('adminOrders.find')} fallbackHref="/admin/settings">
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder={t('adminOrders.search')}
            maxLength={MAX_NOTE_LENGTH}
          />
        </Header>
      }
    >
      <PagedList
        query={query}
        header={hasRecentOrders && <SectionHeader title={t('adminOrders.recent')} />}
        renderItem={({ item }) => <OrderResultCard order={item} />}
        empty={
          <EmptyState
            illustration={text ? 'search' : 'orders'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
