import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimeInput from '../../../mobile/components/ui/form/DateTimeInput';
import '../../../mobile/lib/i18n';

async function pickDate(date) {
  await fireEventAsync.press(screen.getByRole('button', { name: /Starts/ }));
  if (Platform.OS === 'android') {
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    options.onValueChange({}, date);
  } else {
    await fireEventAsync(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test.each([
  ['date', '2027-03-31'],
  ['time', '23:05'],
])('mode %s emits the picked value as %s', async (mode, expected) => {
  const onChange = jest.fn();
  await renderAsync(<DateTimeInput mode={mode} label="Starts" value="" onChange={onChange} />);

  await pickDate(new Date(2027, 2, 31, 23, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});
