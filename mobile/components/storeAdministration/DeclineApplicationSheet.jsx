import { findDeclineNoteProblem } from '@fyeka/domain/store';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useReviewStore } from '../../hooks/useStoreAdministration';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

export default function DeclineApplicationSheet({ store, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { note: '' },
    toInput: ({ note }) => ({ storeId: store.id, status: 'declined', note }),
    check: findDeclineNoteProblem,
    action: useReviewStore(() => showToast(t('adminStores.decline.done'))),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('adminStores.decline.title', { name: store.name })}
      submitVariant="danger"
      submitLabel={t('adminStores.decline.submit')}
      onClose={onClose}
    >
      <Text color="secondary">{t('adminStores.decline.message')}</Text>
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('adminStores.decline.note')}
      />
    </FormSheet>
  );
}
