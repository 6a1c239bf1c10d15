import { useTranslation } from 'react-i18next';

import CategoryField from '../categories/CategoryField';
import Card from '../ui/Card';
import CodeTextField from '../ui/form/CodeTextField';
import TextField from '../ui/form/TextField';

export default function DetailFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <TextField
        control={control}
        name="title"
        label={t('listings.editor.title')}
        placeholder={t('listings.editor.titlePlaceholder')}
        rules={{ required: t('errors.required') }}
      />
      <CategoryField
        control={control}
        name="categoryId"
        rules={{ required: t('listings.editor.categoryRequired') }}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('listings.editor.description')}
      />
      <CodeTextField
        control={control}
        name="sku"
        label={t('listings.editor.sku')}
        hint={t('listings.editor.skuHint')}
      />
    </Card>
  );
}
