import { useState } from 'react';
import { useController } from 'react-hook-form';
import Field from './Field';
import PickerButton from './PickerButton';
import SelectSheet from './SelectSheet';

export default function SelectField({
  control,
  name,
  rules,
  label,
  hint,
  flex,
  options,
  placeholder,
  searchable,
  allowCustom,
  disabled,
  onChange,
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message} flex={flex}>
      <PickerButton
        label={label}
        text={selectedOption?.label ?? (allowCustom ? field.value : '')}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={label}
        options={options}
        value={field.value}
        searchable={searchable}
        allowCustom={allowCustom}
        onChange={handleChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
