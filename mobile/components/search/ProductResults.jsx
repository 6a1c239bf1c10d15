import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useProductSearch } from '../../hooks/useProductSearch';
import ProductCard from '../products/ProductCard';
import EmptyState from '../ui/EmptyState';
import GridSkeleton from '../ui/GridSkeleton';
import PagedList from '../ui/PagedList';
import Text from '../ui/Text';
import FilterBar from './FilterBar';

function NoResults({ hasText, hasFilters, onClear }) {
  const { t } = useTranslation();
  if (!hasText && !hasFilters) {
    return (
      <EmptyState
        illustration="store"
        title={t('search.noProducts.title')}
        message={t('search.noProducts.message')}
        actionLabel={t('app.goHome')}
        onAction={() => router.navigate('/')}
      />
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={t('search.empty.title')}
      message={hasFilters ? t('search.empty.filterHint') : t('search.empty.textHint')}
      actionLabel={t('search.filters.clear')}
      onAction={onClear}
    />
  );
}

/**
 * The grid of products that match `text`, with its filters and sort.
 * @param {object} props
 * @param {{ categoryId?: string, storeId?: string }} [props.scope] Fixed by the screen.
 * @param {() => void} [props.onClearText] Called by "Clear filters" when `text` is the only filter.
 */
export default function ProductResults({ text = '', scope, header, onClearText, onOpenProduct }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [filters, setFilters] = useState({});
  const [sort, setSort] = useState('relevance');
  const hasFilters = Object.keys(filters).length > 0;
  const isDefaultView = text === '' && !hasFilters && sort === 'relevance';
  const results = useProductSearch(
    { text, sort, ...filters, ...scope },
    { persist: isDefaultView ? 'public' : undefined },
  );
  const count = results.firstPage?.total;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filters, sort, scope?.categoryId]);

  return (
    <PagedList
      ref={listRef}
      grid
      query={results}
      renderItem={({ item }) => <ProductCard item={item} onOpen={onOpenProduct} />}
      onScrollBeginDrag={Keyboard.dismiss}
      header={
        <>
          {header}
          <FilterBar
            filters={filters}
            sort={sort}
            showsCategory={!scope?.categoryId}
            onChangeFilters={setFilters}
            onChangeSort={setSort}
          />
          {count > 0 && (
            <Text variant="caption" color="secondary" aria-live="polite">
              {results.isPlaceholderData
                ? t('search.searching')
                : t('search.resultCount', { count })}
            </Text>
          )}
        </>
      }
      empty={
        results.isPlaceholderData ? (
          <GridSkeleton />
        ) : (
          <NoResults
            hasText={text !== ''}
            hasFilters={hasFilters}
            onClear={hasFilters ? () => setFilters({}) : onClearText}
          />
        )
      }
    />
  );
}
