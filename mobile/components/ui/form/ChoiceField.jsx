import { useController } from 'react-hook-form';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from './Field';

/** `options` is an array of `{ value, label, icon? }`. */
export default function ChoiceField({ control, name, rules, label, hint, options }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
