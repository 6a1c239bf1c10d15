import { MAX_TIERS, SELLING_UNITS } from '@fyeka/domain/listing';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MoneyField from '../shop/MoneyField';
import QuantityField from '../shop/QuantityField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import SelectField from '../ui/form/SelectField';
import SwitchField from '../ui/form/SwitchField';
import RemovableFieldRow from './RemovableFieldRow';

function TierRow({ control, index, onRemove }) {
  const { t } = useTranslation();
  const title = t('listings.tiers.title', { position: index + 1 });
  return (
    <RemovableFieldRow
      title={title}
      color="success"
      removeLabel={t('listings.tiers.remove')}
      onRemove={onRemove}
    >
      <QuantityField
        flex
        control={control}
        name={`wholesaleTiers.${index}.minQty`}
        label={t('listings.tiers.minQty')}
      />
      <MoneyField
        flex
        prefix={null}
        control={control}
        name={`wholesaleTiers.${index}.unitPrice`}
        label={t('listings.tiers.unitPrice')}
      />
    </RemovableFieldRow>
  );
}

export default function PriceFields({ control }) {
  const { t } = useTranslation();
  const tiers = useFieldArray({ control, name: 'wholesaleTiers' });
  const unitOptions = SELLING_UNITS.map((unit) => ({
    value: unit,
    label: t(`units.name.${unit}`),
  }));

  return (
    <Card gap="md">
      <SelectField
        control={control}
        name="unit"
        label={t('listings.editor.unit')}
        options={unitOptions}
      />
      <MoneyField
        control={control}
        name="retailPrice"
        label={t('listings.editor.retailPrice')}
        hint={t('listings.editor.retailPriceHint')}
      />
      {tiers.fields.map(({ id }, index) => (
        <TierRow key={id} control={control} index={index} onRemove={() => tiers.remove(index)} />
      ))}
      {tiers.fields.length < MAX_TIERS && (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('listings.tiers.add')}
          onPress={() => tiers.append({ minQty: null, unitPrice: null })}
        />
      )}
      <SwitchField
        control={control}
        name="wholesaleOnly"
        label={t('listings.editor.wholesaleOnly')}
        hint={t('listings.editor.wholesaleOnlyHint')}
      />
    </Card>
  );
}
