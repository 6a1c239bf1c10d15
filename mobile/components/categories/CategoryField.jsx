import { buildCategoryTree, getCategoryName } from '@fyeka/domain/categories';
import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCategories';
import { getErrorMessage } from '../../lib/errors';
import SelectField from '../ui/form/SelectField';
import Notice from '../ui/Notice';

function buildOptions(categories, language) {
  return buildCategoryTree(categories).flatMap((root) => [
    { value: root.id, label: getCategoryName(root, language) },
    ...root.subcategories.map((subcategory) => ({
      value: subcategory.id,
      label: `${getCategoryName(root, language)} › ${getCategoryName(subcategory, language)}`,
    })),
  ]);
}

/** Picks a category or subcategory; the form value is its id. Props are those of SelectField. */
export default function CategoryField(props) {
  const { t, i18n } = useTranslation();
  const { data: categories, error, refetch } = useCategories();
  const options = buildOptions(categories ?? [], i18n.language);
  return (
    <>
      <SelectField label={t('fields.category')} options={options} {...props} />
      {error && !categories ? (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          actionLabel={t('common.retry')}
          onAction={refetch}
        />
      ) : null}
    </>
  );
}
