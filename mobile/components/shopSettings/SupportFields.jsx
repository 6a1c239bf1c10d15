import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import TextField from '../ui/form/TextField';

export default function SupportFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <TextField
        control={control}
        name="supportPhone"
        label={t('shopSettings.labels.supportPhone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="supportEmail"
        label={t('shopSettings.labels.supportEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}
