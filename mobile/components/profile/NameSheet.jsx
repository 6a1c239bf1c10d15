import { useTranslation } from 'react-i18next';

import { useNameForm } from '../../hooks/useNameForm';
import NameForm from '../account/NameForm';
import Sheet from '../ui/Sheet';

export default function NameSheet({ name, onClose }) {
  const { t } = useTranslation();
  const form = useNameForm(name, onClose);
  return (
    <Sheet visible title={t('profile.editName')} isDirty={form.formState.isDirty} onClose={onClose}>
      <NameForm form={form} submitLabel={t('common.save')} />
    </Sheet>
  );
}
