import { useController } from 'react-hook-form';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from './Field';

/** `options` is an array of `{ value, label, icon? }`. With `multiple`, the value is an array. */
export default function ChoiceField({ control, name, rules, label, hint, options, multiple }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });
  const selectedValues = multiple ? (field.value ?? []) : [field.value];

  function selectValue(value) {
    if (!multiple) field.onChange(value);
    else if (selectedValues.includes(value))
      field.onChange(selectedValues.filter((item) => item !== value));
    else field.onChange([...selectedValues, value]);
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={selectedValues.includes(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
