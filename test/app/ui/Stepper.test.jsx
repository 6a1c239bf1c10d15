import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import Stepper from '../../../mobile/components/ui/Stepper';
import '../../../mobile/lib/i18n';

const getInput = () => screen.getByLabelText('Quantity');

async function renderStepper(value = 12) {
  const onChange = jest.fn();
  await renderAsync(<Stepper value={value} min={10} max={2000} onChange={onChange} />);
  return onChange;
}

test.each([
  ['Increase', 13],
  ['Decrease', 11],
])('%s changes 12 to %i', async (name, expected) => {
  const onChange = await renderStepper();
  fireEvent.press(screen.getByRole('button', { name }));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['Decrease', 10],
  ['Increase', 2000],
])('%s is disabled at the limit %i', async (name, value) => {
  await renderStepper(value);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['48', 48],
  ['1,200', 1200],
  ['5000', 2000],
  ['4', 10],
])('typing "%s" emits %i', async (text, expected) => {
  const onChange = await renderStepper();
  fireEvent.changeText(getInput(), text);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each(['', '1.5', '-20', 'abc'])('typing "%s" emits nothing', async (text) => {
  const onChange = await renderStepper();
  fireEvent.changeText(getInput(), text);
  expect(onChange).not.toHaveBeenCalled();
});

test('keeps a draft below min, so that more digits can follow', async () => {
  const onChange = await renderStepper();
  fireEvent.changeText(getInput(), '4');
  await screen.rerenderAsync(<Stepper value={10} min={10} onChange={onChange} />);
  expect(getInput()).toHaveDisplayValue('4');
});

test('replaces the draft when the parent sets another value', async () => {
  const onChange = await renderStepper();
  fireEvent.changeText(getInput(), '20');
  await screen.rerenderAsync(<Stepper value={48} min={10} onChange={onChange} />);
  expect(getInput()).toHaveDisplayValue('48');
});

test('emits min when an empty input loses focus', async () => {
  const onChange = await renderStepper();
  fireEvent.changeText(getInput(), '');
  fireEvent(getInput(), 'blur');
  expect(onChange).toHaveBeenCalledWith(10);
});
