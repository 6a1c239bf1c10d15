import { REGIONS } from '@fyeka/domain/regions';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MoneyField from '../shop/MoneyField';
import RegionField from '../shop/RegionField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';

function RegionFeeCard({ control, index, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <RegionField control={control} name={`regionDeliveryFees.${index}.region`} />
      <Row align="flex-end">
        <MoneyField
          flex
          control={control}
          name={`regionDeliveryFees.${index}.fee`}
          label={t('shopSettings.regionFee.fee')}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('shopSettings.regionFee.remove')}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

export default function DeliveryFields({ control }) {
  const { t } = useTranslation();
  const regionFees = useFieldArray({ control, name: 'regionDeliveryFees' });
  return (
    <>
      <Card gap="md">
        {['sameRegionDeliveryFee', 'otherRegionDeliveryFee'].map((name) => (
          <MoneyField
            key={name}
            control={control}
            name={name}
            label={t(`shopSettings.labels.${name}`)}
          />
        ))}
      </Card>
      <SectionHeader title={t('shopSettings.labels.regionDeliveryFees')} />
      <Text color="secondary">{t('shopSettings.hints.regionDeliveryFees')}</Text>
      {regionFees.fields.map(({ id }, index) => (
        <RegionFeeCard
          key={id}
          control={control}
          index={index}
          onRemove={() => regionFees.remove(index)}
        />
      ))}
      {regionFees.fields.length < REGIONS.length && (
        <Button
          variant="secondary"
          icon="add"
          label={t('shopSettings.regionFee.add')}
          onPress={() => regionFees.append({ region: null, fee: null }, { shouldFocus: false })}
        />
      )}
    </>
  );
}
