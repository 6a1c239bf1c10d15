import { useController } from 'react-hook-form';
import Field from './Field';
import SwitchRow from './SwitchRow';

export default function SwitchField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Field error={fieldState.error?.message}>
      <SwitchRow value={field.value} onChange={field.onChange} {...props} />
    </Field>
  );
}
