import { findPayoutFailureProblem } from '@fyeka/domain/payouts';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useFailPayout } from '../../hooks/usePayouts';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
import Notice from '../ui/Notice';
import { showToast } from '../ui/showToast';

export default function FailPayoutSheet({ payout, onClose, onRecorded }) {
  const { t } = useTranslation();
  const { id: payoutId, amount } = payout;
  const form = useActionForm({
    defaultValues: { note: '' },
    toInput: ({ note }) => ({ payoutId, note }),
    check: findPayoutFailureProblem,
    action: useFailPayout(),
    fallbackField: 'note',
    onSuccess: () => {
      onRecorded();
      showToast(t('queues.payouts.failure.done', { amount }));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('queues.payouts.failure.title')}
      submitVariant="danger"
      submitLabel={t('queues.payouts.failure.submit')}
      onClose={onClose}
    >
      <Notice
        tone="waiting"
        icon="warning-outline"
        message={t('queues.payouts.failure.warning', { amount })}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('queues.payouts.failure.note')}
        hint={t('queues.payouts.failure.noteHint')}
      />
    </FormSheet>
  );
}
