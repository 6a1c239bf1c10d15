import { screen } from '@testing-library/react-native';

import TodayScreen from '../../mobile/components/today/TodayScreen';
import { renderWithProviders, signInAs } from './support/render';

jest.mock('../../mobile/lib/alerts', () => ({ getAlertPermission: async () => 'undetermined' }));
jest.mock('../../mobile/lib/server', () => ({ callServer: async () => ({ hasListings: false }) }));
jest.mock('../../mobile/components/today/SellerTasks', () => () => null);
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));

test('a seller who has never bought or chatted is offered alerts', async () => {
  signInAs({ roles: ['shopper', 'seller'] });
  renderWithProviders(<TodayScreen />);
  expect(await screen.findByText(/Get alerts about your orders/)).toBeOnTheScreen();
});
