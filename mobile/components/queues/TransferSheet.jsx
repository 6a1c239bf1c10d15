import { formatMoney } from '@fyeka/domain/money';
import { findStrayCause } from '@fyeka/domain/paymentStatus';
import { findTransferProblems } from '@fyeka/domain/settlement';
import { formatCode } from '@fyeka/domain/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useConfirmBankTransfer } from '../../hooks/useSettlements';
import { joinDetails } from '../../lib/joinDetails';
import OfflineNotice from '../app/OfflineNotice';
import MoneyField from '../shop/MoneyField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import CodeTextField from '../ui/form/CodeTextField';
import FormSheet from '../ui/form/FormSheet';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/showToast';

/** Records a transfer for `order`. The amount starts empty, so that it is read off the statement. */
export default function TransferSheet({ order, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [refund, setRefund] = useState(null);
  const number = formatCode(order.number);

  function showOutcome({ refundCause }, { amount }) {
    if (refundCause) {
      setRefund({ cause: refundCause, amount });
      return;
    }
    onClose();
    showToast(t('queues.transfers.confirmed', { number }));
  }

  const form = useActionForm({
    defaultValues: { amount: null, bankReference: '' },
    toInput: (values) => ({ ...values, orderId: order.id }),
    check: findTransferProblems,
    action: useConfirmBankTransfer(),
    onSuccess: showOutcome,
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const strayCause = findStrayCause(order, typeof amount === 'number' ? amount : order.total);

  if (refund) {
    return (
      <Sheet
        visible
        title={t('queues.transfers.recorded')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Notice
          tone="waiting"
          icon="arrow-undo-outline"
          title={t(`queues.transfers.strayCause.${refund.cause}`, { total: order.total })}
          message={t('queues.transfers.refundDue', { amount: refund.amount })}
        />
      </Sheet>
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('queues.transfers.action')}
      submitVariant={strayCause ? 'danger' : 'primary'}
      submitLabel={t(strayCause ? 'queues.transfers.submitRefund' : 'queues.transfers.submit')}
      isSubmitDisabled={!isOnline}
      onClose={onClose}
    >
      <OfflineNotice />
      <Card tone="neutral">
        <ListItem
          title={formatMoney(order.total)}
          subtitle={joinDetails([order.buyerName, t('queues.transfers.reference', { number })])}
        />
      </Card>
      <MoneyField
        control={form.control}
        name="amount"
        label={t('queues.transfers.amount')}
        hint={t('queues.transfers.amountHint')}
      />
      <CodeTextField
        control={form.control}
        name="bankReference"
        label={t('queues.transfers.bankReference')}
      />
      {strayCause && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          title={t(`queues.transfers.strayCause.${strayCause}`, { total: order.total })}
          message={t('queues.transfers.refundWarning')}
        />
      )}
    </FormSheet>
  );
}
