import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import SwitchField from '../ui/form/SwitchField';
import TextField from '../ui/form/TextField';

const CAPITALIZATION_BY_FIELD = {
  bankName: 'words',
  accountName: 'words',
  accountNumber: 'characters',
};

export default function BankFields({ control }) {
  const { t } = useTranslation();
  const hasBankAccount = useWatch({ control, name: 'hasBankAccount' });
  return (
    <Card gap="md">
      <SwitchField control={control} name="hasBankAccount" label={t('shopSettings.bank.accept')} />
      {hasBankAccount &&
        Object.entries(CAPITALIZATION_BY_FIELD).map(([name, autoCapitalize]) => (
          <TextField
            key={name}
            control={control}
            name={`bankAccount.${name}`}
            label={t(`shopSettings.bank.${name}`)}
            autoCapitalize={autoCapitalize}
            autoCorrect={false}
          />
        ))}
    </Card>
  );
}
