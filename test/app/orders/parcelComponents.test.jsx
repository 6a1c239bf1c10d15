import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import ShipParcelsSheet from '../../../mobile/components/fulfilment/ShipParcelsSheet';
import CancelParcelSheet from '../../../mobile/components/orders/CancelParcelSheet';
import ParcelTimeline from '../../../mobile/components/orders/ParcelTimeline';
import RefundNotices from '../../../mobile/components/orders/RefundNotices';
import { cancelParcel, shipParcels } from '../../../mobile/lib/fulfilment';
import { renderWithProviders } from '../support/render';
import { createParcel } from './fixtures';

jest.mock('../../../mobile/lib/fulfilment', () => ({
  cancelParcel: jest.fn(),
  shipParcels: jest.fn(),
}));
jest.mock('../../../mobile/components/ui/showToast');

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a cancelled timeline ends with the reason and the note', async () => {
  const cancellation = { actor: 'seller', reason: 'outOfStock', note: 'Back on Monday' };
  renderWithProviders(<ParcelTimeline parcel={createParcel(['cancelled'], { cancellation })} />);
  expect(await screen.findByText(/Out of stock · Back on Monday/)).toBeTruthy();
  expect(screen.queryByText('Delivered')).toBeNull();
});

test('refunds due and settled are totalled separately', () => {
  const refunds = [
    { cause: 'return', amount: 8300, settledAt: 1 },
    { cause: 'return', amount: 74_700, settledAt: 2 },
    { cause: 'cancelled', amount: 13_000, settledAt: null },
  ];
  renderWithProviders(<RefundNotices refunds={refunds} />);
  expect(screen.getByText('Refunded TSh 83,000')).toBeTruthy();
  expect(screen.getByText('Refund due: TSh 13,000')).toBeTruthy();
});

test('closing a shipped parcel requires an answer about restocking', async () => {
  renderWithProviders(
    <CancelParcelSheet visible parcel={createParcel(['shipped'])} onClose={jest.fn()} />,
  );
  fireEvent.press(screen.getByText('Lost on the way'));
  pressButton('Close this parcel');
  expect(await screen.findByText('Choose yes or no.')).toBeTruthy();
  expect(cancelParcel).not.toHaveBeenCalled();
});

describe('a shipment whose parcel was skipped', () => {
  function submitShipment(status) {
    const parcel = createParcel();
    const onClose = jest.fn();
    shipParcels.mockResolvedValue({ shippedCount: 0, skipped: [{ ...parcel, status }] });
    renderWithProviders(<ShipParcelsSheet parcels={[parcel]} onClose={onClose} />);
    pressButton('Confirm shipment');
    return onClose;
  }

  test('as cancelled stays open and names the order', async () => {
    const onClose = submitShipment('cancelled');
    expect(await screen.findByText('Do not ship 7KQ4-M2XD')).toBeTruthy();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('as already shipped closes', async () => {
    const onClose = submitShipment('shipped');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
  });
});
