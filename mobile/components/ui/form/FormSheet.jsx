import Button from '../Button';
import Sheet from '../Sheet';

/** A Sheet, open while it is mounted, whose footer submits `form`, a result of `useActionForm`. */
export default function FormSheet({
  form,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  isDirty = form.formState.isDirty,
  ...props
}) {
  const submitButton = (
    <Button
      variant={submitVariant}
      label={submitLabel}
      loading={form.isSubmitting}
      disabled={isSubmitDisabled}
      onPress={form.submit}
    />
  );
  return <Sheet visible isDirty={isDirty} footer={submitButton} {...props} />;
}
