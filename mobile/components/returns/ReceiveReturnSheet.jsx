import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useReceiveReturn } from '../../hooks/useReturns';
import FormSheet from '../ui/form/FormSheet';
import OptionCardField from '../ui/form/OptionCardField';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

const STOCK_ACTION_ICONS = { restock: 'cube-outline', discard: 'trash-outline' };

export default function ReceiveReturnSheet({ returnRequest, onClose }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { stockAction: null },
    toInput: ({ stockAction }) => ({
      returnId: returnRequest.id,
      restock: stockAction === 'restock',
    }),
    action: useReceiveReturn(),
    onSuccess: () => {
      onClose();
      showToast(t('returns.receive.done'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('returns.receive.title')}
      isDirty={false}
      submitLabel={t('returns.receive.submit')}
      onClose={onClose}
    >
      <Text color="secondary">
        {t('returns.receive.message', { amount: returnRequest.refundAmount })}
      </Text>
      <OptionCardField
        control={form.control}
        name="stockAction"
        label={t('returns.receive.question')}
        rules={{ required: t('fulfilment.close.restockRequired') }}
        options={Object.entries(STOCK_ACTION_ICONS).map(([value, icon]) => ({
          value,
          icon,
          title: t(`returns.receive.${value}.title`),
          subtitle: t(`returns.receive.${value}.subtitle`),
        }))}
      />
    </FormSheet>
  );
}
