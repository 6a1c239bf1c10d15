import { formatMoney } from '@fyeka/domain/money';
import { formatPhone } from '@fyeka/domain/phone';
import { findReceiptProblem } from '@fyeka/domain/settlement';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import OfflineNotice from '../app/OfflineNotice';
import Card from '../ui/Card';
import CopyButton from '../ui/CopyButton';
import CodeTextField from '../ui/form/CodeTextField';
import FormSheet from '../ui/form/FormSheet';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';

/**
 * Records the receipt number of money that the operator sends outside the app.
 * `action`, a result of `useAction`, is run with `{ ...input, receipt }`. `settledReceipt` is the
 * item's live receipt number, which warns that another operator has already sent the money.
 */
export default function SettleSheet({
  title,
  recipientName,
  amount,
  mobileNumber,
  settledReceipt,
  action,
  input,
  disabled,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useActionForm({
    defaultValues: { receipt: '' },
    toInput: ({ receipt }) => ({ ...input, receipt }),
    check: findReceiptProblem,
    action,
    fallbackField: 'receipt',
    onSuccess: () => {
      onClose();
      showToast(t('queues.settle.done', { amount }));
    },
  });
  const isSettled = Boolean(settledReceipt) && !form.isSubmitting;

  return (
    <FormSheet
      form={form}
      title={title}
      isDirty={form.formState.isDirty && !isSettled}
      submitLabel={t('queues.settle.submit', { amount })}
      isSubmitDisabled={disabled || isSettled || !isOnline}
      onClose={onClose}
    >
      <OfflineNotice />
      {isSettled ? (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('errors.alreadySettled', { receipt: settledReceipt })}
        />
      ) : (
        <Text color="secondary">{t('queues.settle.instructions')}</Text>
      )}
      <Card tone="neutral" gap="none">
        <ListItem
          title={formatMoney(amount)}
          subtitle={recipientName}
          action={<CopyButton value={amount} name={t('queues.settle.amount')} />}
        />
        {mobileNumber ? (
          <ListItem
            title={formatPhone(mobileNumber)}
            subtitle={t('queues.settle.mobileNumber')}
            action={
              <CopyButton
                value={formatPhone(mobileNumber).replaceAll(' ', '')}
                name={t('queues.settle.mobileNumber')}
              />
            }
          />
        ) : null}
      </Card>
      {children}
      <CodeTextField
        control={form.control}
        name="receipt"
        label={t('queues.settle.receipt')}
        hint={t('queues.settle.receiptHint')}
      />
    </FormSheet>
  );
}
