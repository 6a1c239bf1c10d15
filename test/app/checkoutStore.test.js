import AsyncStorage from '@react-native-async-storage/async-storage';

import { ServerError } from '../../mobile/lib/errors';
import { callServer } from '../../mobile/lib/server';
import { addCartLines, useCartStore } from '../../mobile/store/cartStore';
import { submitOrder, useCheckoutStore } from '../../mobile/store/checkoutStore';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('../../mobile/lib/account', () => ({}));
jest.mock('../../mobile/lib/server', () => ({ callServer: jest.fn() }));

const ORDER = { lines: [{ productId: 'soap', qty: 2 }], paymentMethod: 'cod' };

const submitCart = () => submitOrder(ORDER, { isFromCart: true });

beforeEach(() => {
  callServer.mockReset().mockResolvedValue({ orderId: 'order1' });
  useCheckoutStore.setState(useCheckoutStore.getInitialState());
  useCartStore.setState(useCartStore.getInitialState());
  addCartLines(ORDER.lines);
});

test('an order of the cart empties it', async () => {
  await submitCart();
  expect(useCartStore.getState().lines).toEqual([]);
});

test('a Buy-now order leaves the cart unchanged', async () => {
  await submitOrder(ORDER, { isFromCart: false });
  expect(useCartStore.getState().lines).toMatchObject(ORDER.lines);
});

test('the payment method of a placed order is remembered', async () => {
  await submitCart();
  expect(useCheckoutStore.getState().lastPaymentMethod).toBe('cod');
});

test('the requestId is on disk before the request is sent', async () => {
  let storedState;
  callServer.mockImplementation(async () => {
    storedState = await AsyncStorage.getItem(useCheckoutStore.persist.getOptions().name);
    return { orderId: 'order1' };
  });
  await submitCart();
  const [, request] = callServer.mock.lastCall;
  expect(storedState).toContain(request.requestId);
});

test.each(['offline', 'timeout', 'unknown'])(
  'no second order is sent after "%s"',
  async (reason) => {
    callServer.mockRejectedValueOnce(new ServerError({ reason }));
    await submitCart();
    await submitCart();
    expect(callServer).toHaveBeenCalledTimes(1);
  },
);

test('a refused order can be placed again', async () => {
  callServer.mockRejectedValueOnce(new ServerError({ reason: 'soldOut' }));
  await expect(submitCart()).rejects.toMatchObject({ reason: 'soldOut' });
  await expect(submitCart()).resolves.toBe('order1');
});
