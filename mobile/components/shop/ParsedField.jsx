import { useState } from 'react';
import { useController } from 'react-hook-form';
import { getErrorMessage } from '../../lib/errors';
import Field from '../ui/form/Field';
import Input from '../ui/form/Input';

/**
 * A numeric field whose form value is the parsed number, or null when it is empty.
 * Text that `parse` rejects is kept as the value, and blocks the submit with its error.
 */
export default function ParsedField({
  control,
  name,
  parse,
  format,
  optional,
  label,
  hint,
  flex,
  ...props
}) {
  function validateValue(fieldValue) {
    if (typeof fieldValue === 'number' || (fieldValue === null && optional)) return true;
    return getErrorMessage(parse(fieldValue ?? ''));
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateValue } });
  // Reformatting while the user types would move the cursor.
  const [typed, setTyped] = useState(null);
  const formattedText = typeof value === 'number' ? format(value) : (value ?? '');

  function handleChangeText(text) {
    const nextValue = text.trim() === '' ? null : (parse(text).value ?? text);
    setTyped({ text, value: nextValue });
    onChange(nextValue);
  }

  function handleBlur() {
    setTyped(null);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} flex={flex}>
      <Input
        ref={ref}
        label={label}
        inputMode="numeric"
        value={typed && typed.value === value ? typed.text : formattedText}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        isInvalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}
