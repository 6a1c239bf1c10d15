import {
  findVoucherTermProblems,
  getMaxVoucherCost,
  VOUCHER_KINDS,
} from '@fyeka/domain/voucherTerms';
import { useTranslation } from 'react-i18next';

import { useSaveVoucher } from '../../hooks/useOperatorDeals';
import MoneyField from '../shop/MoneyField';
import QuantityField from '../shop/QuantityField';
import Card from '../ui/Card';
import ChoiceField from '../ui/form/ChoiceField';
import CodeTextField from '../ui/form/CodeTextField';
import SwitchField from '../ui/form/SwitchField';
import Header from '../ui/Header';
import Screen from '../ui/Screen';
import DealFormFooter from './DealFormFooter';
import ScheduleFields from './ScheduleFields';
import { useDealForm } from './useDealForm';

const DEFAULT_TERMS = {
  code: '',
  kind: 'fixed',
  value: null,
  maxDiscount: null,
  minSpend: null,
  totalUses: null,
  usesPerUser: 1,
  listed: true,
};

function toTerms(values) {
  return {
    ...values,
    minSpend: values.minSpend ?? 0,
    maxDiscount: values.kind === 'percent' ? values.maxDiscount : null,
  };
}

export default function VoucherFormScreen() {
  const { t } = useTranslation();
  const { form, deal: voucher } = useDealForm({
    type: 'vouchers',
    action: useSaveVoucher(),
    defaultTerms: DEFAULT_TERMS,
    toTerms,
    check: findVoucherTermProblems,
  });
  const hasValidAmounts = findVoucherTermProblems(voucher).every(({ field }) => field === 'code');
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`dealAdmin.vouchers.${name}`),
  });

  return (
    <Screen
      width="form"
      header={
        <Header title={t('dealAdmin.vouchers.create')} fallbackHref="/admin/deals?type=vouchers" />
      }
      footer={
        <DealFormFooter
          form={form}
          schedule={voucher}
          windowCost={hasValidAmounts ? getMaxVoucherCost(voucher) : undefined}
          label={t('dealAdmin.vouchers.save')}
        />
      }
    >
      <Card gap="md">
        <CodeTextField {...getFieldProps('code')} hint={t('dealAdmin.vouchers.codeHint')} />
        <ChoiceField
          {...getFieldProps('kind')}
          options={VOUCHER_KINDS.map((value) => ({
            value,
            label: t(`dealAdmin.vouchers.kinds.${value}`),
          }))}
        />
        {voucher.kind === 'fixed' ? (
          <MoneyField {...getFieldProps('value')} />
        ) : (
          <>
            <QuantityField {...getFieldProps('value')} suffix="%" />
            <MoneyField
              {...getFieldProps('maxDiscount')}
              optional
              hint={t('dealAdmin.noLimitHint')}
            />
          </>
        )}
        <MoneyField
          {...getFieldProps('minSpend')}
          optional
          hint={t('dealAdmin.vouchers.minSpendHint')}
        />
        <QuantityField {...getFieldProps('totalUses')} />
        <QuantityField {...getFieldProps('usesPerUser')} />
        <SwitchField {...getFieldProps('listed')} hint={t('dealAdmin.vouchers.listedHint')} />
      </Card>
      <ScheduleFields form={form} />
    </Screen>
  );
}
