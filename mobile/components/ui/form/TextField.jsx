import { useController } from 'react-hook-form';
import Field from './Field';
import Input from './Input';

export default function TextField({ control, name, rules, label, hint, flex, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} flex={flex}>
      <Input
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}
