import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../Column';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListItem from '../ListItem';
import SearchField from '../SearchField';
import Sheet from '../Sheet';

const SEARCH_THRESHOLD = 12;

/** `options` is an array of `{ value, label, subtitle? }`. `allowCustom` also offers the typed text. */
export default function SelectSheet({
  visible,
  title,
  options,
  value,
  onChange,
  onClose,
  allowCustom,
  searchable = allowCustom || options.length > SEARCH_THRESHOLD,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const typedValue = searchText.trim();
  const searchTerm = typedValue.toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(searchTerm));
  const hasExactMatch = matches.some((option) => option.label.toLowerCase() === searchTerm);
  const showsTypedValue = Boolean(allowCustom && typedValue) && !hasExactMatch;

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function selectValue(nextValue) {
    if (nextValue !== value) onChange(nextValue);
    closeSheet();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={closeSheet}
      fullHeight={searchable}
      header={
        searchable && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={allowCustom ? t('ui.select.searchOrType') : t('common.search')}
          />
        )
      }
    >
      <Column role="radiogroup" aria-label={title}>
        {matches.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListItem
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.subtitle}
              chevron={false}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'brand' : 'secondary'}
                />
              }
              onPress={() => selectValue(option.value)}
            />
          );
        })}
      </Column>
      {showsTypedValue && (
        <ListItem
          icon="add"
          title={t('ui.select.useTyped', { value: typedValue })}
          onPress={() => selectValue(typedValue)}
        />
      )}
      {matches.length === 0 && !allowCustom && (
        <EmptyState
          illustration="search"
          title={t('ui.select.noMatches')}
          message={t('ui.select.checkSpelling')}
        />
      )}
    </Sheet>
  );
}
