import { findReviewProblem } from '@fyeka/domain/reviews';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmitReview } from '../../hooks/useReviews';
import OfflineNotice from '../app/OfflineNotice';
import LineItem from '../shop/LineItem';
import Field from '../ui/form/Field';
import FormSheet from '../ui/form/FormSheet';
import TextField from '../ui/form/TextField';
import { showToast } from '../ui/showToast';
import Stars from '../ui/Stars';

export default function ReviewSheet({ parcelId, line, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useActionForm({
    defaultValues: { stars: 0, text: '' },
    toInput: (values) => ({ ...values, parcelId, lineId: line.id }),
    check: findReviewProblem,
    action: useSubmitReview(),
    onSuccess: () => {
      onClose();
      showToast(t('reviews.form.done'));
    },
  });
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control: form.control, name: 'stars' });

  return (
    <FormSheet
      form={form}
      title={t('reviews.write')}
      isDirty={Boolean(form.formState.dirtyFields.text)}
      submitLabel={t('reviews.form.submit')}
      isSubmitDisabled={!isOnline}
      onClose={onClose}
    >
      <OfflineNotice />
      <LineItem line={line} />
      <Field ref={ref} label={t('reviews.form.stars')} error={fieldState.error?.message}>
        <Stars value={field.value} onChange={field.onChange} />
      </Field>
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('reviews.form.text')}
        hint={t('reviews.form.textHint')}
      />
    </FormSheet>
  );
}
