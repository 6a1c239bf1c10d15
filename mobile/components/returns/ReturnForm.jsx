import { formatMoney } from '@fyeka/domain/money';
import { formatPhone } from '@fyeka/domain/phone';
import {
  findReturnRequestProblems,
  getReturnableQty,
  MAX_RETURN_PHOTOS,
  quoteRefund,
  RETURN_REASONS,
} from '@fyeka/domain/returnRequest';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequestReturn } from '../../hooks/useReturns';
import { useUploadTracker } from '../../hooks/useUploadTracker';
import OfflineNotice from '../app/OfflineNotice';
import { useFormDraft } from '../app/useFormDraft';
import PhotoField from '../media/PhotoField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ChoiceField from '../ui/form/ChoiceField';
import PhoneField from '../ui/form/PhoneField';
import TextField from '../ui/form/TextField';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import ValueRow from '../ui/ValueRow';
import ReturnLinesField from './ReturnLinesField';

function getSelectedLines(returnableLines, quantities, reason) {
  const getQty = (line) =>
    reason === 'neverArrived' ? getReturnableQty(line) : quantities[line.id];
  return returnableLines
    .map((line) => ({ lineId: line.id, qty: getQty(line) }))
    .filter(({ qty }) => qty > 0);
}

export default function ReturnForm({ parcel, header }) {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const isOnline = useIsOnline();
  const [requestId] = useState(randomUUID);
  const returnableLines = parcel.lines.filter((line) => getReturnableQty(line) > 0);

  const form = useActionForm({
    defaultValues: {
      lines: returnableLines.length === 1 ? { [returnableLines[0].id]: 1 } : {},
      reason: null,
      note: '',
      photos: [],
      ...(parcel.isCash && { mobileNumber: formatPhone(profile?.phone ?? '') }),
    },
    toInput: (values) => ({
      ...values,
      requestId,
      parcelId: parcel.id,
      lines: getSelectedLines(returnableLines, values.lines, values.reason),
    }),
    check: (request) => findReturnRequestProblems(parcel, request),
    action: useRequestReturn(),
    onSuccess: ({ returnId }) => {
      disableGuard();
      router.replace(`/returns/${returnId}`);
    },
  });
  const { control } = form;
  const { hasUnfinishedUploads, trackUploads } = useUploadTracker();
  const disableGuard = useDiscardGuard(form.formState.isDirty || hasUnfinishedUploads);
  useFormDraft(`return/${parcel.id}`, form);
  const [quantities, reason] = useWatch({ control, name: ['lines', 'reason'] });
  const amount = quoteRefund(parcel, getSelectedLines(returnableLines, quantities, reason));

  return (
    <Screen
      width="form"
      header={header}
      footer={
        <Button
          label={t('returns.form.submit', { amount })}
          disabled={!isOnline}
          onPress={form.submit}
        />
      }
    >
      <OfflineNotice />
      <ReturnLinesField
        control={control}
        name="lines"
        lines={returnableLines}
        isLocked={reason === 'neverArrived'}
      />
      <ChoiceField
        control={control}
        name="reason"
        label={t('returns.form.reason')}
        options={RETURN_REASONS.map((value) => ({ value, label: t(`returns.reason.${value}`) }))}
      />
      <TextField multiline control={control} name="note" label={t('returns.form.note')} />
      <PhotoField
        control={control}
        name="photos"
        purpose="return"
        trackUploads={trackUploads}
        maxCount={MAX_RETURN_PHOTOS}
        hint={t('returns.form.photoHint', { maxCount: MAX_RETURN_PHOTOS })}
      />
      {parcel.isCash && (
        <PhoneField
          control={control}
          name="mobileNumber"
          label={t('returns.form.mobileNumber')}
          hint={t('returns.form.mobileNumberHint')}
        />
      )}
      <Card gap="xs">
        <ValueRow variant="total" label={t('returns.refund')} value={formatMoney(amount)} />
        <Text variant="caption" color="secondary">
          {t('returns.form.refundHint')}
        </Text>
      </Card>
    </Screen>
  );
}
