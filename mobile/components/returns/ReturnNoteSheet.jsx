import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import Button from '../ui/Button';
import TextField from '../ui/form/TextField';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

/** Runs `action` with `{ ...input, note }`. Its texts are under `returns.<name>`. */
export default function ReturnNoteSheet({ name, action, input, check, variant, onClose }) {
  const { t } = useTranslation();
  const textKey = `returns.${name}`;
  const form = useActionForm({
    defaultValues: { note: '' },
    toInput: ({ note }) => ({ ...input, note }),
    check,
    action,
    onSuccess: () => {
      onClose();
      showToast(t(`${textKey}.done`));
    },
  });

  return (
    <Sheet
      visible
      title={t(`${textKey}.title`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant={variant} label={t(`${textKey}.submit`)} onPress={form.submit} />}
    >
      <Text color="secondary">{t(`${textKey}.message`)}</Text>
      <TextField multiline control={form.control} name="note" label={t(`${textKey}.note`)} />
    </Sheet>
  );
}
