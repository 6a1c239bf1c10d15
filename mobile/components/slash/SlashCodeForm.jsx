import { findSlashCodeProblem } from '@fyeka/domain/slash';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useFindSlash } from '../../hooks/useSlash';
import Button from '../ui/Button';
import Card from '../ui/Card';
import CodeTextField from '../ui/form/CodeTextField';
import Text from '../ui/Text';

export default function SlashCodeForm() {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { code: '' },
    check: findSlashCodeProblem,
    action: useFindSlash(),
    fallbackField: 'code',
    onSuccess: ({ campaignId }) => router.push(`/slash/${campaignId}`),
  });

  return (
    <Card gap="md">
      <Text variant="largeStrong">{t('slash.code.title')}</Text>
      <CodeTextField
        control={form.control}
        name="code"
        label={t('slash.code.label')}
        placeholder="XXXX-XXXX"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="secondary"
        size="small"
        label={t('slash.code.open')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </Card>
  );
}
