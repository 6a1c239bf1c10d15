import { findDeclineNoteProblem } from '@fyeka/domain/store';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useReviewStore } from '../../hooks/useStoreAdministration';
import Button from '../ui/Button';
import TextField from '../ui/form/TextField';
import Sheet from '../ui/Sheet';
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
    <Sheet
      visible
      title={t('adminStores.decline.title', { name: store.name })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button variant="danger" label={t('adminStores.decline.submit')} onPress={form.submit} />
      }
    >
      <Text color="secondary">{t('adminStores.decline.message')}</Text>
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('adminStores.decline.note')}
      />
    </Sheet>
  );
}
