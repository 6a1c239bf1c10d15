import { ADDRESS_MAX_LENGTHS, findAddressProblems } from '@fyeka/domain/address';
import { formatPhone } from '@fyeka/domain/phone';
import { DISTRICTS_BY_REGION } from '@fyeka/domain/regions';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { useAddresses, useSaveAddress } from '../../hooks/useAddresses';
import OfflineNotice from '../app/OfflineNotice';
import RegionField from '../shop/RegionField';
import FormSheet from '../ui/form/FormSheet';
import PhoneField from '../ui/form/PhoneField';
import SelectField from '../ui/form/SelectField';
import SwitchField from '../ui/form/SwitchField';
import TextField from '../ui/form/TextField';

const EMPTY_FIELDS = { label: '', region: '', district: '', street: '' };

/** Edits `address`, or creates one without it. The sheet is open while it is mounted. */
export default function AddressFormSheet({ address, onSaved, onClose }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const hasAddresses = Boolean(useAddresses().data?.length);
  // One id for the life of the form, so that saving again after a failure makes no duplicate.
  const [id] = useState(() => address?.id ?? randomUUID());

  const form = useActionForm({
    defaultValues: {
      ...EMPTY_FIELDS,
      isDefault: !hasAddresses,
      ...address,
      phone: formatPhone(address?.phone ?? profile.phone ?? ''),
    },
    toInput: (values) => ({ ...values, id }),
    check: findAddressProblems,
    action: useSaveAddress(),
    onSuccess: () => onSaved(id),
  });
  const { control } = form;
  const region = useWatch({ control, name: 'region' });
  const districts = DISTRICTS_BY_REGION[region] ?? [];

  function handleRegionChange(nextRegion) {
    if (nextRegion !== region) form.setValue('district', '');
  }

  return (
    <FormSheet
      form={form}
      title={t(address ? 'addresses.editTitle' : 'addresses.newTitle')}
      submitLabel={t('addresses.save')}
      onClose={onClose}
    >
      <OfflineNotice />
      <RegionField control={control} name="region" onChange={handleRegionChange} />
      <SelectField
        allowCustom
        control={control}
        name="district"
        label={t('addresses.form.district')}
        hint={t('addresses.form.districtHint')}
        options={districts.map((district) => ({ value: district, label: district }))}
        disabled={!region}
      />
      <TextField
        control={control}
        name="street"
        label={t('addresses.form.street')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <PhoneField control={control} name="phone" label={t('addresses.form.phone')} />
      <TextField
        control={control}
        name="label"
        label={t('addresses.form.label')}
        placeholder={t('addresses.form.labelPlaceholder')}
        maxLength={ADDRESS_MAX_LENGTHS.label}
      />
      {hasAddresses && !address && (
        <SwitchField control={control} name="isDefault" label={t('addresses.form.isDefault')} />
      )}
    </FormSheet>
  );
}
