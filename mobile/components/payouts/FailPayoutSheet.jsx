import { findPayoutFailureProblem } from '@fyeka/domain/payouts';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useFailPayout } from '../../hooks/usePayouts';
import Button from '../ui/Button';
import TextField from '../ui/form/TextField';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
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
    <Sheet
      visible
      title={t('queues.payouts.failure.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label={t('queues.payouts.failure.submit')} onPress={form.submit} />}
    >
      <Notice tone="waiting" icon="warning-outline" message={t('queues.payouts.failure.warning', { amount })} />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('queues.payouts.failure.note')}
        hint={t('queues.payouts.failure.noteHint')}
      />
    </Sheet>
  );
}
