import { findCancellationProblems } from '@fyeka/domain/fulfilment';
import { getCancelReasons } from '@fyeka/domain/orderStatus';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useCancelParcel } from '../../hooks/useFulfilment';
import Button from '../ui/Button';
import ChoiceField from '../ui/form/ChoiceField';
import TextField from '../ui/form/TextField';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/showToast';

function getConsequence(parcel) {
  if (!parcel.confirmedAt) return 'unpaid';
  return parcel.isCash ? 'cash' : 'refund';
}

/** For a seller or operator: cancels an unshipped `parcel`, or closes a shipped one. */
export default function CancelParcelSheet({ parcel, visible, onClose }) {
  const { t } = useTranslation();
  const isShipped = parcel.timeline.some(({ status }) => status === 'shipped');
  const textKey = isShipped ? 'fulfilment.close' : 'fulfilment.cancel';
  const form = useActionForm({
    defaultValues: { reason: null, note: '', restock: null },
    toInput: ({ reason, note, restock }) => ({
      parcelId: parcel.id,
      reason,
      note,
      restock: isShipped ? restock : true,
    }),
    check: findCancellationProblems,
    action: useCancelParcel(),
    onSuccess: () => {
      onClose();
      showToast(t(`${textKey}.done`));
    },
  });

  function discardForm() {
    form.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t(`${textKey}.title`)}
      isDirty={Boolean(form.formState.dirtyFields.note)}
      onClose={discardForm}
      footer={<Button variant="danger" label={t(`${textKey}.submit`)} onPress={form.submit} />}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('fulfilment.cancel.reason')}
        options={getCancelReasons(parcel).map((value) => ({
          value,
          label: t(`orders.cancelReason.${value}`),
        }))}
      />
      {isShipped && (
        <ChoiceField
          control={form.control}
          name="restock"
          label={t('fulfilment.close.restock')}
          options={[
            { value: true, label: t('fulfilment.close.restockYes') },
            { value: false, label: t('fulfilment.close.restockNo') },
          ]}
        />
      )}
      <TextField multiline control={form.control} name="note" label={t('fulfilment.cancel.note')} />
      <Notice
        tone="waiting"
        icon="information-circle-outline"
        message={t(`fulfilment.cancel.consequence.${getConsequence(parcel)}`, {
          amount: parcel.total,
        })}
      />
    </Sheet>
  );
}
