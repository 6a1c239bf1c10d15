import { findCategoryProblems, isDefaultCategory } from '@fyeka/domain/categories';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useDeleteCategory, useSaveCategory } from '../../hooks/useCategoryActions';
import Button from '../ui/Button';
import { confirmAction } from '../ui/confirmAction';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';

function getTitleKey({ id, parentId }) {
  if (id) return 'adminCategories.edit';
  return parentId ? 'adminCategories.addSubcategory' : 'adminCategories.add';
}

/** Edits `category`, or adds one under `category.parentId` if it has no id. */
export default function CategorySheet({ category, onClose }) {
  const { t } = useTranslation();
  const { id: categoryId, parentId, name = '', nameSw = '' } = category;

  function closeWithToast(messageKey) {
    showToast(t(messageKey));
    onClose();
  }

  const deleteCategory = useDeleteCategory(() => closeWithToast('adminCategories.deleted'));
  const form = useActionForm({
    defaultValues: { name, nameSw },
    toInput: (names) => ({ categoryId, parentId, ...names }),
    check: findCategoryProblems,
    action: useSaveCategory(),
    onSuccess: () => closeWithToast('adminCategories.saved'),
  });

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('adminCategories.deleteTitle', { name }),
      message: t('adminCategories.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCategory.run({ categoryId });
  }

  return (
    <FormSheet
      form={form}
      title={t(getTitleKey(category))}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('adminCategories.name')} />
      <TextField
        control={form.control}
        name="nameSw"
        label={t('adminCategories.nameSw')}
        autoCorrect={false}
      />
      {categoryId && !isDefaultCategory(categoryId) && (
        <Button
          variant="danger"
          size="small"
          label={t('adminCategories.delete')}
          loading={deleteCategory.isPending}
          onPress={confirmDelete}
        />
      )}
    </FormSheet>
  );
}
