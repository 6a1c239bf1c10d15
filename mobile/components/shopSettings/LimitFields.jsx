import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';
import { LIMIT_RANGES } from '@fyeka/domain/settingsRules';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import MoneyField from '../shop/MoneyField';
import QuantityField from '../shop/QuantityField';
import Card from '../ui/Card';
import SectionHeader from '../ui/SectionHeader';

const LIMIT_GROUPS = {
  orders: ['paymentTimeoutMinutes', 'maxUnpaidOrders', 'maxOpenCashOrders', 'maxStoreDebt'],
  slash: ['maxCutsPerDay', 'minHelperAgeMinutes'],
  signIn: ['maxCodesPerContactPerDay', 'maxCodesPerIpPerHour', 'maxSmsPerDay'],
};

function LimitField({ control, name }) {
  const { t } = useTranslation();
  const NumberField = name === 'maxStoreDebt' ? MoneyField : QuantityField;
  const hint = t('shopSettings.hints.limit', {
    ...LIMIT_RANGES[name],
    standard: DEFAULT_SETTINGS[name],
  });
  return (
    <NumberField
      control={control}
      name={name}
      label={t(`shopSettings.labels.${name}`)}
      hint={hint}
    />
  );
}

export default function LimitFields({ control }) {
  const { t } = useTranslation();
  return Object.entries(LIMIT_GROUPS).map(([group, names]) => (
    <Fragment key={group}>
      <SectionHeader title={t(`shopSettings.limitGroups.${group}`)} />
      <Card gap="md">
        {names.map((name) => (
          <LimitField key={name} control={control} name={name} />
        ))}
      </Card>
    </Fragment>
  ));
}
