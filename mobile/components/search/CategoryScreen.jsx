import { getCategoryName } from '@fyeka/domain/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCategories';
import GridSkeleton from '../ui/GridSkeleton';
import Header from '../ui/Header';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import CategoryChoice from './CategoryChoice';
import ProductResults from './ProductResults';

export default function CategoryScreen({ categoryId }) {
  const { t, i18n } = useTranslation();
  const [selectedId, setSelectedId] = useState(categoryId);
  const categories = useCategories();
  const category = categories.data && (categories.data.find(({ id }) => id === categoryId) ?? null);
  const subcategories = categories.data?.filter(({ parentId }) => parentId === categoryId) ?? [];

  return (
    <Screen
      scroll={!category}
      width="wide"
      header={
        <Header
          title={category ? getCategoryName(category, i18n.language) : t('search.filters.category')}
        >
          {subcategories.length > 0 && (
            <CategoryChoice
              label={t('search.filters.subcategory')}
              categories={subcategories}
              allValue={categoryId}
              value={selectedId}
              onChange={setSelectedId}
            />
          )}
        </Header>
      }
    >
      <QueryView query={{ ...categories, data: category }} skeleton={<GridSkeleton />}>
        {() => <ProductResults scope={{ categoryId: selectedId }} />}
      </QueryView>
    </Screen>
  );
}
