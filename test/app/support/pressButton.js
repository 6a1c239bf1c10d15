import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not await the handler, whose promise can stay pending until a dialog is answered. */
export function pressButton(name) {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}
