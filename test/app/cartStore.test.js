import { applyUid, useAccountStore } from '../../mobile/store/accountStore';
import {
  addCartLines,
  setCartLineQty,
  setVoucherCode,
  subtractCartLines,
  useCartStore,
} from '../../mobile/store/cartStore';

jest.mock('../../mobile/lib/account', () => ({}));
jest.mock('../../mobile/lib/offlineCache', () => ({ clearPrivateQueries: jest.fn() }));

function getQuantities() {
  return Object.fromEntries(useCartStore.getState().lines.map(({ id, qty }) => [id, qty]));
}

beforeEach(() => {
  useAccountStore.setState({ uid: 'asha' });
  useCartStore.setState(useCartStore.getInitialState());
  addCartLines([{ productId: 'soap', qty: 2 }]);
});

test('adding a product again adds to its line', () => {
  addCartLines([{ productId: 'soap', qty: 3 }]);
  expect(getQuantities()).toEqual({ soap: 5 });
});

test('each variant has its own line', () => {
  addCartLines([{ productId: 'soap', variantId: 'lemon', qty: 1 }]);
  expect(getQuantities()).toEqual({ soap: 2, soap_lemon: 1 });
});

test('a quantity of 0 removes the line', () => {
  setCartLineQty('soap', 0);
  expect(getQuantities()).toEqual({});
});

test('lines past the order limit are refused together', () => {
  const lines = Array.from({ length: 100 }, (_, index) => ({ productId: `item${index}`, qty: 1 }));
  expect(addCartLines(lines)).toEqual({ reason: 'tooManyCartLines', limit: 100 });
  expect(getQuantities()).toEqual({ soap: 2 });
});

test('an order removes only the units that it contains', () => {
  addCartLines([
    { productId: 'soap', qty: 1 },
    { productId: 'pan', qty: 1 },
  ]);
  subtractCartLines([{ productId: 'soap', qty: 2 }]);
  expect(getQuantities()).toEqual({ soap: 1, pan: 1 });
});

test('signing out erases the cart', () => {
  setVoucherCode('leo 5000');
  applyUid(null);
  expect(useCartStore.getState()).toEqual({ lines: [], unsyncedChanges: {}, voucherCode: null });
});
