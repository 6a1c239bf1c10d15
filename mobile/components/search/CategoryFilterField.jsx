import { buildCategoryTree, getRootCategoryId } from '@fyeka/domain/categories';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCategories';
import Field from '../ui/form/Field';
import CategoryChoice from './CategoryChoice';

/** The form value is the id of a category or subcategory, or null for all. */
export default function CategoryFilterField({ control, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const roots = buildCategoryTree(useCategories().data ?? []);
  const rootId = field.value && getRootCategoryId(field.value);
  const subcategories = roots.find(({ id }) => id === rootId)?.subcategories ?? [];

  return (
    <>
      <Field label={t('search.filters.category')}>
        <CategoryChoice
          wrap
          label={t('search.filters.category')}
          categories={roots}
          allValue={null}
          value={rootId}
          onChange={field.onChange}
        />
      </Field>
      {subcategories.length > 0 && (
        <Field label={t('search.filters.subcategory')}>
          <CategoryChoice
            wrap
            label={t('search.filters.subcategory')}
            categories={subcategories}
            allValue={rootId}
            value={field.value}
            onChange={field.onChange}
          />
        </Field>
      )}
    </>
  );
}
