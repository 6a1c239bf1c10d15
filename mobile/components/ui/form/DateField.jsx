import { useController } from 'react-hook-form';
import DateTimeInput from './DateTimeInput';
import Field from './Field';

/** The value, `min` and `max` have the format 'YYYY-MM-DD'. */
export default function DateField({
  control,
  name,
  rules,
  label,
  hint,
  flex,
  mode = 'date',
  ...props
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message} flex={flex}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}
