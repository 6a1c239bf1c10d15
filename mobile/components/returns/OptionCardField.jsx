import { useController } from 'react-hook-form';

import Column from '../ui/Column';
import Field from '../ui/form/Field';
import OptionCard from '../ui/OptionCard';

/** A radio group of cards. `options` is an array of `{ value, icon, title, subtitle }`. */
export default function OptionCardField({ control, name, rules, label, options }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {options.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
            {...option}
          />
        ))}
      </Column>
    </Field>
  );
}
