import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useReviewStore } from '../../hooks/useStoreAdministration';
import FormSheet from '../ui/form/FormSheet';
import SwitchField from '../ui/form/SwitchField';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';

export default function OfficialMarkSheet({ store, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { isOfficial: store.isOfficial, brand: store.brand ?? '' },
    toInput: ({ isOfficial, brand }) => ({
      storeId: store.id,
      status: store.status,
      isOfficial,
      brand: isOfficial ? brand.trim() || store.name : null,
    }),
    action: useReviewStore(() => showToast(t('storeForm.saved'))),
    onSuccess: onClose,
  });
  const isOfficial = useWatch({ control: form.control, name: 'isOfficial' });

  return (
    <FormSheet
      form={form}
      title={t('adminStores.official.title')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <SwitchField
        control={form.control}
        name="isOfficial"
        label={t('storeSummary.official')}
        hint={t('adminStores.official.hint')}
      />
      {isOfficial && (
        <TextField
          control={form.control}
          name="brand"
          label={t('adminStores.official.brand')}
          placeholder={store.name}
          autoCapitalize="words"
        />
      )}
    </FormSheet>
  );
}
