import { act, fireEvent, screen } from '@testing-library/react-native';

import ReturnForm from '../../mobile/components/returns/ReturnForm';
import { useDiscardGuard } from '../../mobile/components/ui/useDiscardGuard';
import { ServerError } from '../../mobile/lib/errors';
import { requestReturn } from '../../mobile/lib/returns';
import { renderWithProviders, signInAs } from './support/render';

jest.mock('../../mobile/lib/returns');
jest.mock('../../mobile/components/ui/useDiscardGuard', () => ({
  useDiscardGuard: jest.fn(() => jest.fn()),
}));
jest.mock('../../mobile/lib/photos', () => ({
  pickPhotos: async () => ['damage.jpg'],
  uploadPhoto: () => new Promise(() => {}),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { replace: jest.fn() },
}));

const LINE = {
  id: 'lotion',
  productId: 'lotion',
  categoryId: 'health-beauty',
  title: 'Lotion',
  qty: 20,
  returnedQty: 0,
  openReturnQty: 0,
  paidAmount: 83_000,
};

function renderForm(parcelFields) {
  signInAs();
  renderWithProviders(<ReturnForm parcel={{ id: 'parcel', lines: [LINE], ...parcelFields }} />);
}

const selectReason = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const submitForm = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: /^Send request/ })));

beforeEach(() => requestReturn.mockReset().mockResolvedValue({ returnId: 'return' }));

test('a request without a reason is not sent', async () => {
  renderForm();
  await submitForm();
  expect(screen.getByText('Choose why you are returning it.')).toBeOnTheScreen();
  expect(requestReturn).not.toHaveBeenCalled();
});

test('"Never arrived" quotes the whole parcel', () => {
  renderForm();
  selectReason('Never arrived');
  expect(screen.getByRole('button', { name: 'Send request · TSh 83,000' })).toBeOnTheScreen();
});

test('a cash order offers the verified phone for the refund', () => {
  renderForm({ isCash: true });
  expect(screen.getByDisplayValue('0712 345 678')).toBeOnTheScreen();
});

test('a retry after a timeout sends the same request', async () => {
  requestReturn.mockRejectedValueOnce(new ServerError({ reason: 'timeout' }));
  renderForm();
  selectReason('Arrived damaged');
  await submitForm();
  await submitForm();

  const [[firstInput], [secondInput]] = requestReturn.mock.calls;
  expect(firstInput.requestId).toEqual(expect.any(String));
  expect(secondInput).toEqual(firstInput);
});

test('the form guards against leaving only while its upload is unfinished', async () => {
  renderForm();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /gallery/i })));
  expect(useDiscardGuard).toHaveBeenLastCalledWith(true);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Remove/ })));
  expect(useDiscardGuard).toHaveBeenLastCalledWith(false);
});
