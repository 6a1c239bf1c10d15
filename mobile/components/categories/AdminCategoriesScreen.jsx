import { buildCategoryTree, MAX_CATEGORIES } from '@fyeka/domain/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCategories';
import { useMoveCategoryUp } from '../../hooks/useCategoryActions';
import ProductPicture from '../shop/ProductPicture';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Header from '../ui/Header';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import CategorySheet from './CategorySheet';

function CategoryItem({ category, isFirst, onEdit }) {
  const { t } = useTranslation();
  const move = useMoveCategoryUp();
  const { id: categoryId, name, nameSw, parentId } = category;
  return (
    <ListItem
      icon={parentId ? 'return-down-forward' : undefined}
      tone="neutral"
      leading={<ProductPicture categoryId={categoryId} size={36} />}
      title={name}
      subtitle={nameSw}
      trailing={<Icon name="create-outline" color="secondary" />}
      onPress={() => onEdit(category)}
      action={
        <IconButton
          icon="arrow-up"
          color="secondary"
          label={t('adminCategories.moveUp', { name })}
          disabled={isFirst || move.isPending}
          onPress={() => move.run({ categoryId })}
        />
      }
    />
  );
}

function CategoryCard({ category, isFirst, canAdd, onEdit }) {
  const { t } = useTranslation();
  return (
    <Card gap="none">
      <CategoryItem category={category} isFirst={isFirst} onEdit={onEdit} />
      {category.subcategories.map((subcategory, index) => (
        <CategoryItem
          key={subcategory.id}
          category={subcategory}
          isFirst={index === 0}
          onEdit={onEdit}
        />
      ))}
      {canAdd && (
        <Button
          variant="link"
          icon="add"
          label={t('adminCategories.addSubcategory')}
          onPress={() => onEdit({ parentId: category.id })}
        />
      )}
    </Card>
  );
}

export default function AdminCategoriesScreen() {
  const { t } = useTranslation();
  const query = useCategories({ staleTime: 0 });
  const [editedCategory, setEditedCategory] = useState(null);
  const canAdd = query.data?.length < MAX_CATEGORIES;

  return (
    <Screen
      header={<Header title={t('adminCategories.title')} fallbackHref="/admin/stores" />}
      footer={
        <Button
          icon="add"
          label={t('adminCategories.add')}
          disabled={!canAdd}
          onPress={() => setEditedCategory({ parentId: null })}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(categories) => (
          <>
            <Text color="secondary">
              {t('adminCategories.usage', { used: categories.length, limit: MAX_CATEGORIES })}
            </Text>
            {buildCategoryTree(categories).map((category, index) => (
              <CategoryCard
                key={category.id}
                category={category}
                isFirst={index === 0}
                canAdd={canAdd}
                onEdit={setEditedCategory}
              />
            ))}
          </>
        )}
      </QueryView>
      {editedCategory && (
        <CategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </Screen>
  );
}
