import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createScreenGroup } from '../../mobile/components/app/createScreenGroup';
import { renderWithProviders } from './support/render';

const LedgerScreen = () => <Text>Ledger</Text>;

function renderScreenThatFailsOnce() {
  const importScreens = jest
    .fn()
    .mockRejectedValueOnce(new Error('Loading module failed.'))
    .mockResolvedValue({ SCREEN_LOADERS: { LedgerScreen: () => ({ default: LedgerScreen }) } });
  const LazyScreen = createScreenGroup(importScreens).createScreen('LedgerScreen');
  renderWithProviders(<LazyScreen />);
}

beforeAll(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test('a failed import is retried on request', async () => {
  renderScreenThatFailsOnce();
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Ledger')).toBeOnTheScreen();
});

test('a screen opened offline loads when the connection returns', async () => {
  onlineManager.setOnline(false);
  renderScreenThatFailsOnce();
  await screen.findByText('You are offline');
  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText('Ledger')).toBeOnTheScreen();
});
