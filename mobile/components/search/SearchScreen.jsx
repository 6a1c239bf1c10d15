import { MAX_SEARCH_TEXT_LENGTH } from '@fyeka/domain/search';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchText } from '../../hooks/useSearchText';
import { addRecentSearch } from '../../store/historyStore';
import Header from '../ui/Header';
import Screen from '../ui/Screen';
import SearchField from '../ui/SearchField';
import ProductResults from './ProductResults';
import RecentSearches from './RecentSearches';

/** The route parameter `focus` opens the keyboard, as Home's search bar asks. */
export default function SearchScreen() {
  const { t } = useTranslation();
  const { focus } = useLocalSearchParams();
  const inputRef = useRef(null);
  const { text, typedText, setTypedText } = useSearchText();
  const recordSearch = useCallback(() => addRecentSearch(text), [text]);

  useFocusEffect(
    useCallback(() => {
      if (!focus) return;
      setTypedText('');
      inputRef.current.focus();
      router.setParams({ focus: undefined });
    }, [focus, setTypedText]),
  );

  return (
    <Screen
      scroll={false}
      width="wide"
      header={
        <Header large title={t('tabs.search')}>
          <SearchField
            ref={inputRef}
            label={t('search.label')}
            placeholder={t('home.searchPlaceholder')}
            value={typedText}
            onChangeText={setTypedText}
            onSubmitEditing={() => addRecentSearch(typedText)}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
          />
        </Header>
      }
    >
      <ProductResults
        text={text}
        header={typedText === '' && <RecentSearches onSelect={setTypedText} />}
        onClearText={() => setTypedText('')}
        onOpenProduct={recordSearch}
      />
    </Screen>
  );
}
