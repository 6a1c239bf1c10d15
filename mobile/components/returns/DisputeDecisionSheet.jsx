import { findDecisionProblem } from '@fyeka/domain/returnStatus';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useDecideDispute } from '../../hooks/useReturns';
import FormSheet from '../ui/form/FormSheet';
import OptionCardField from '../ui/form/OptionCardField';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';

const DECISION_ICONS = {
  approve: 'cube-outline',
  refund: 'cash-outline',
  voidDelivery: 'remove-circle-outline',
  reject: 'close-circle-outline',
};

export default function DisputeDecisionSheet({ returnRequest, decisions, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { decision: null, note: '' },
    toInput: (values) => ({ ...values, returnId: returnRequest.id }),
    check: findDecisionProblem,
    action: useDecideDispute(),
    onSuccess: () => {
      onClose();
      showToast(t('queues.disputes.done'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('returns.decide')}
      isDirty={Boolean(form.formState.dirtyFields.note)}
      submitLabel={t('queues.disputes.submit')}
      onClose={onClose}
    >
      <OptionCardField
        control={form.control}
        name="decision"
        label={t('queues.disputes.finalDecision')}
        options={decisions.map((value) => ({
          value,
          icon: DECISION_ICONS[value],
          title: t(`queues.disputes.decision.${value}.title`, {
            amount: returnRequest.refundAmount,
          }),
          subtitle: t(`queues.disputes.decision.${value}.subtitle`),
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('queues.disputes.note')}
        hint={t('queues.disputes.noteHint')}
      />
    </FormSheet>
  );
}
