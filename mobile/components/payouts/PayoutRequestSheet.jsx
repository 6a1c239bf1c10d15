import { findPayoutNumberProblem } from '@fyeka/domain/payouts';
import { formatPhone } from '@fyeka/domain/phone';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { useRequestPayout } from '../../hooks/usePayouts';
import Button from '../ui/Button';
import TextField from '../ui/form/TextField';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

export default function PayoutRequestSheet({ payoutRole, amount, onClose }) {
  const { t } = useTranslation();
  const { phone } = useAccount().profile;
  const form = useActionForm({
    defaultValues: { mobileNumber: phone ? formatPhone(phone) : '' },
    toInput: ({ mobileNumber }) => ({ role: payoutRole, mobileNumber }),
    check: findPayoutNumberProblem,
    action: useRequestPayout(),
    fallbackField: 'mobileNumber',
    onSuccess: (payout) => {
      onClose();
      showToast(t('payouts.request.done', { amount: payout.amount }));
    },
  });

  return (
    <Sheet
      visible
      title={t('payouts.request.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('payouts.request.submit', { amount })} onPress={form.submit} />}
    >
      <Text color="secondary">{t('payouts.request.message')}</Text>
      <TextField
        control={form.control}
        name="mobileNumber"
        label={t('queues.settle.mobileNumber')}
        hint={t('payouts.request.numberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </Sheet>
  );
}
