import { renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Input from '../../../mobile/components/ui/form/Input';
import SwitchRow from '../../../mobile/components/ui/form/SwitchRow';
import '../../../mobile/lib/i18n';

test('a number pad gets a Done key on iOS', async () => {
  await renderAsync(<Input label="Price" inputMode="numeric" />);
  const { inputAccessoryViewButtonLabel } = screen.getByLabelText('Price').props;
  expect(inputAccessoryViewButtonLabel).toBe(Platform.select({ ios: 'Done' }));
});

test('a switch passes its label to the native view', async () => {
  await renderAsync(<SwitchRow label="Messages" />);
  expect(screen.getByLabelText('Messages').props.accessibilityLabel).toBe('Messages');
});
