import { formatMoney } from '@fyeka/domain/money';
import { MAX_SEARCH_TEXT_LENGTH } from '@fyeka/domain/search';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { useProductSearch } from '../../hooks/useProductSearch';
import { useSearchText } from '../../hooks/useSearchText';
import ProductPicture from '../shop/ProductPicture';
import EmptyState from '../ui/EmptyState';
import ListItem from '../ui/ListItem';
import PagedList from '../ui/PagedList';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';

export default function ProductPickerSheet({ visible, onSelect, onClose }) {
  const { t } = useTranslation();
  const { text, typedText, setTypedText } = useSearchText();
  const results = useProductSearch({ text }, { enabled: visible });

  const renderProduct = ({ item }) => (
    <ListItem
      leading={
        <ProductPicture image={item.image} categoryId={item.categoryId} size={SIZES.field} />
      }
      title={item.title}
      subtitle={item.isSoldOut ? t('productCard.soldOut') : formatMoney(item.price)}
      numberOfLines={2}
      onPress={() => onSelect(item)}
    />
  );

  return (
    <Sheet
      visible={visible}
      title={t('productPicker.placeholder')}
      onClose={onClose}
      fullHeight
      scroll={false}
      header={
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('search.label')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
        />
      }
    >
      <PagedList
        query={results}
        renderItem={renderProduct}
        empty={
          <EmptyState
            illustration="search"
            title={t('search.empty.title')}
            message={t('search.empty.textHint')}
          />
        }
      />
    </Sheet>
  );
}
