import { screen, userEvent } from '@testing-library/react-native';

import DeletionCard from '../../mobile/components/accountData/DeletionCard';
import { checkAccountDeletion } from '../../mobile/lib/accountData';
import { renderWithProviders } from './support/render';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('../../mobile/lib/accountData', () => ({ checkAccountDeletion: jest.fn() }));
jest.mock('../../mobile/components/ui/confirmAction', () => ({
  ...jest.requireActual('../../mobile/components/ui/confirmAction'),
  confirmAction: async () => true,
}));

async function renderCard(problems) {
  const onDelete = jest.fn();
  checkAccountDeletion.mockResolvedValue({ problems });
  await renderWithProviders(<DeletionCard onDelete={onDelete} />);
  return onDelete;
}

test('an open order replaces the delete button with the reason', async () => {
  await renderCard([{ reason: 'deletionOrderOpen' }]);
  await screen.findByText(/You have an open order/);
  expect(screen.queryByText('Delete my account')).toBeNull();
});

test('an account without a balance waives nothing', async () => {
  const onDelete = await renderCard([]);
  await userEvent.press(await screen.findByText('Delete my account'));
  expect(onDelete).toHaveBeenCalledWith({ waivedAmount: 0 });
});

test('a confirmed deletion waives the small balance that was shown', async () => {
  const onDelete = await renderCard([
    { reason: 'deletionSmallBalance', amount: 3000, minimum: 10_000, isWaivable: true },
  ]);
  await userEvent.press(await screen.findByText('Delete my account'));
  expect(onDelete).toHaveBeenCalledWith({ waivedAmount: 3000 });
});
