import { findRepaymentProblems } from '@fyeka/domain/payouts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useRecordRepayment } from '../../hooks/usePayouts';
import MoneyField from '../shop/MoneyField';
import CodeTextField from '../ui/form/CodeTextField';
import FormSheet from '../ui/form/FormSheet';
import SwitchField from '../ui/form/SwitchField';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

export default function RepaymentSheet({ store, debt, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { amount: null, receipt: '', confirmExcess: false },
    toInput: (values) => ({ ...values, storeId: store.id }),
    check: findRepaymentProblems,
    action: useRecordRepayment(),
    fallbackField: 'receipt',
    onSuccess: (_result, { amount }) => {
      onClose();
      showToast(t('sellerMoney.repayment.done', { amount }));
    },
  });
  const excessAmount = useWatch({ control: form.control, name: 'amount' }) - debt;

  return (
    <FormSheet
      form={form}
      title={t('sellerMoney.repayment.title')}
      submitLabel={t('sellerMoney.repayment.submit')}
      onClose={onClose}
    >
      <Text color="secondary">
        {t('sellerMoney.repayment.message', { name: store.name, debt })}
      </Text>
      <MoneyField control={form.control} name="amount" label={t('queues.transfers.amount')} />
      {excessAmount > 0 && !form.isSubmitting && (
        <SwitchField
          control={form.control}
          name="confirmExcess"
          label={t('sellerMoney.repayment.confirmExcess', { amount: excessAmount })}
        />
      )}
      <CodeTextField
        control={form.control}
        name="receipt"
        label={t('queues.settle.receipt')}
        hint={t('sellerMoney.repayment.receiptHint')}
      />
    </FormSheet>
  );
}
