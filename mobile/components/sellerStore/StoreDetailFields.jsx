import { useTranslation } from 'react-i18next';

import RegionField from '../shop/RegionField';
import Card from '../ui/Card';
import PhoneField from '../ui/form/PhoneField';
import TextField from '../ui/form/TextField';

export default function StoreDetailFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <TextField control={control} name="name" label={t('storeForm.name')} autoCapitalize="words" />
      <RegionField control={control} name="region" hint={t('storeForm.regionHint')} />
      <PhoneField
        control={control}
        name="phone"
        label={t('storeForm.phone')}
        hint={t('storeForm.phoneHint')}
      />
    </Card>
  );
}
