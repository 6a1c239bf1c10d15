import { DEFAULT_SETTINGS } from '@fyeka/domain/settings';
import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import HelpScreen from '../../mobile/components/help/HelpScreen';
import { primeShopConfig } from '../../mobile/lib/shopConfig';
import { renderWithProviders } from './support/render';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

function renderHelp({ settings, signInMethods = ['phone'] }) {
  primeShopConfig({
    serverTime: Date.now(),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    signInMethods,
    gatewayMethods: {},
  });
  return renderWithProviders(<HelpScreen />);
}

test("Help states the operator's delivery fee", async () => {
  await renderHelp({ settings: { sameRegionDeliveryFee: 2500 } });
  await userEvent.press(await screen.findByText('Delivery'));
  expect(screen.getByText(/A parcel costs TSh 2,500/)).toBeOnTheScreen();
});

test('Help omits slashing in a shop without SMS', async () => {
  await renderHelp({ signInMethods: ['email'] });
  await screen.findByText('Delivery');
  expect(screen.queryByText('Slashing a price')).toBeNull();
});

test('Help opens the privacy notice from the settings', async () => {
  await renderHelp({ settings: { privacyUrl: 'https://fyeka.test/privacy' } });
  await userEvent.press(await screen.findByText('Privacy notice'));
  expect(openURL).toHaveBeenCalledWith('https://fyeka.test/privacy');
});
