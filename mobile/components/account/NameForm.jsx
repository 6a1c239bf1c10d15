import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Column from '../ui/Column';
import TextField from '../ui/form/TextField';

/** `form` is the result of `useNameForm`. */
export default function NameForm({ form, submitLabel }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <TextField
        control={form.control}
        name="name"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
}
