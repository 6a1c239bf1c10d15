import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import ParcelCard from '../../../mobile/components/orders/ParcelCard';
import { watchDocument } from '../../../mobile/lib/firestore';
import { renderWithProviders } from '../support/render';
import { createParcel, LINE } from './fixtures';

jest.mock('../../../mobile/lib/firestore');
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { push: jest.fn() },
}));

function renderParcel(statuses, fields) {
  renderWithProviders(
    <ParcelCard parcel={createParcel(statuses, fields)} index={0} parcelCount={1} />,
  );
  return act(async () => {});
}

function renderCancelledSlash(campaignFields) {
  const campaign = { currentPrice: 60_000, expiresAt: Date.now(), ...campaignFields };
  watchDocument.mockImplementation((_collection, _id, onData) => {
    queueMicrotask(() => onData(campaign));
    return () => {};
  });
  return renderParcel(['cancelled'], {
    lines: [{ ...LINE, slashId: 'campaign' }],
    cancellation: { actor: 'system', reason: 'unpaid' },
  });
}

test('a cancelled slash purchase offers its slashed price again', async () => {
  await renderCancelledSlash({ status: 'completed', holdsUnit: true });
  expect(screen.getByText(/You can still buy it for TSh 60,000/)).toBeOnTheScreen();
});

test('a cancelled slash purchase offers nothing once the campaign is bought again', async () => {
  await renderCancelledSlash({ status: 'purchased', holdsUnit: false });
  expect(screen.queryByText(/You can still buy it/)).toBeNull();
});

test('a shipped parcel that does not arrive leads to support', async () => {
  await renderParcel(['shipped']);
  fireEvent.press(screen.getByRole('button', { name: 'Not arriving? Contact Fyeka' }));
  expect(router.push).toHaveBeenCalledWith('/help');
});
