import { SEARCH_SORTS } from '@fyeka/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import SelectSheet from '../ui/form/SelectSheet';
import FilterSheet from './FilterSheet';

/** `filters` holds only the filters that are set, under their names in the `search` call. */
export default function FilterBar({ filters, sort, showsCategory, onChangeFilters, onChangeSort }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState(null);
  const filterCount = Object.keys(filters).length;
  const { mode, ...otherFilters } = filters;
  const isWholesale = mode === 'wholesale';
  const closeSheet = () => setSheetName(null);

  function openSheet(name) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  function applyFilters(nextFilters) {
    closeSheet();
    onChangeFilters(nextFilters);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="options-outline"
          label={
            filterCount > 0
              ? t('search.filters.titleWithCount', { filterCount })
              : t('search.filters.title')
          }
          onPress={() => openSheet('filters')}
        />
        <Chip
          label={t(`search.sort.${sort}`)}
          aria-label={`${t('search.sortBy')}: ${t(`search.sort.${sort}`)}`}
          trailingIcon="chevron-down"
          onPress={() => openSheet('sort')}
        />
        <Chip
          label={t('search.mode.wholesale')}
          selected={isWholesale}
          onPress={() =>
            onChangeFilters(isWholesale ? otherFilters : { ...otherFilters, mode: 'wholesale' })
          }
        />
      </ChipRow>
      {sheetName === 'filters' && (
        <FilterSheet
          filters={filters}
          showsCategory={showsCategory}
          onApply={applyFilters}
          onClose={closeSheet}
        />
      )}
      <SelectSheet
        visible={sheetName === 'sort'}
        title={t('search.sortBy')}
        options={SEARCH_SORTS.map((value) => ({ value, label: t(`search.sort.${value}`) }))}
        value={sort}
        onChange={onChangeSort}
        onClose={closeSheet}
      />
    </>
  );
}
