import { MAX_TIERS, SELLING_UNITS } from '@fyeka/domain/listing';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MoneyField from '../shop/MoneyField';
import QuantityField from '../shop/QuantityField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import SelectField from '../ui/form/SelectField';
import SwitchField from '../ui/form/SwitchField';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

function TierRow({ control, index, onRemove }) {
  const { t } = useTranslation();
  const title = t('listings.tiers.title', { position: index + 1 });
  return (
    <Column role="group" aria-label={title}>
      <Divider />
      <Row justify="space-between">
        <Text variant="bodyStrong" color="success">
          {title}
        </Text>
        <IconButton
          icon="close"
          color="secondary"
          label={t('listings.tiers.remove')}
          onPress={onRemove}
        />
      </Row>
      <Row align="flex-start">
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
      </Row>
    </Column>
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
