import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import TextField from '../ui/form/TextField';

export default function LegalFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      {['termsUrl', 'privacyUrl'].map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`shopSettings.labels.${name}`)}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </Card>
  );
}
