import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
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
    <FormSheet
      form={form}
      title={t(`${textKey}.title`)}
      submitVariant={variant}
      submitLabel={t(`${textKey}.submit`)}
      onClose={onClose}
    >
      <Text color="secondary">{t(`${textKey}.message`)}</Text>
      <TextField multiline control={form.control} name="note" label={t(`${textKey}.note`)} />
    </FormSheet>
  );
}
