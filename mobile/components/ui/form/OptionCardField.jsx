import { useController } from 'react-hook-form';

import Column from '../Column';
import Field from './Field';
import OptionCard from '../OptionCard';

/** A radio group of cards. `options` is an array of `{ value, icon, title, subtitle }`. */
export default function OptionCardField({ control, name, rules, label, hint, options }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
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
