import { findPayoutNumberProblem } from '@fyeka/domain/payouts';
import { formatPhone } from '@fyeka/domain/phone';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { useRequestPayout } from '../../hooks/usePayouts';
import FormSheet from '../ui/form/FormSheet';
import PhoneField from '../ui/form/PhoneField';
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
    <FormSheet
      form={form}
      title={t('payouts.request.title')}
      submitLabel={t('payouts.request.submit', { amount })}
      onClose={onClose}
    >
      <Text color="secondary">{t('payouts.request.message')}</Text>
      <PhoneField
        control={form.control}
        name="mobileNumber"
        label={t('queues.settle.mobileNumber')}
        hint={t('payouts.request.numberHint')}
      />
    </FormSheet>
  );
}
