import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Button from '../../../mobile/components/ui/Button';

const getButton = () => screen.getByRole('button', { name: 'Pay' });

test('ignores a second press while the promise of onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Pay" onPress={onPress} />);

  act(() => {
    fireEvent.press(getButton());
    fireEvent.press(getButton());
  });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(getButton()).toBeBusy();
});

test('accepts a press again after the promise of onPress resolves', async () => {
  const onPress = jest.fn().mockResolvedValue();
  render(<Button label="Pay" onPress={onPress} />);

  await act(async () => fireEvent.press(getButton()));
  await act(async () => fireEvent.press(getButton()));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['loading', 'disabled'])('ignores a press while %s', (propName) => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(getButton());

  expect(onPress).not.toHaveBeenCalled();
});
