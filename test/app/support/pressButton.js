import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
