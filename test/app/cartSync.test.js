import { deleteCartLine, saveCartLine, watchCartLines } from '../../mobile/lib/cart';
import { useAccountStore } from '../../mobile/store/accountStore';
import { addCartLines, setCartLineQty, useCartStore } from '../../mobile/store/cartStore';
import { startCartSync } from '../../mobile/store/cartSync';

jest.mock('../../mobile/lib/account', () => ({}));
jest.mock('../../mobile/lib/cart', () => ({
  deleteCartLine: jest.fn(),
  saveCartLine: jest.fn(),
  watchCartLines: jest.fn(),
}));
jest.useFakeTimers();

let stopSync;

function startSignedInSync() {
  useAccountStore.setState({ uid: 'asha' });
  stopSync = startCartSync('asha');
}

function emitServerCart(quantities) {
  const [, onLines] = watchCartLines.mock.lastCall;
  onLines(
    Object.entries(quantities).map(([id, qty]) => ({
      id,
      productId: id,
      variantId: null,
      slashId: null,
      qty,
      createdAt: 1,
    })),
  );
}

const toQuantities = (lines) => Object.fromEntries(lines.map(({ id, qty }) => [id, qty]));
const getLocalQuantities = () => toQuantities(useCartStore.getState().lines);
const getSavedQuantities = () => toQuantities(saveCartLine.mock.calls.map(([, line]) => line));

beforeEach(() => {
  jest.clearAllMocks();
  watchCartLines.mockReturnValue(jest.fn());
  useAccountStore.setState({ uid: null });
  useCartStore.setState(useCartStore.getInitialState());
});

afterEach(() => stopSync());

describe('at sign-in', () => {
  test("the guest's lines join the saved ones", async () => {
    addCartLines([{ productId: 'soap', qty: 2 }]);
    startSignedInSync();
    emitServerCart({ pan: 1 });
    await jest.runAllTimersAsync();
    expect(getLocalQuantities()).toEqual({ pan: 1, soap: 2 });
    expect(getSavedQuantities()).toEqual({ soap: 2 });
  });

  test('a line in both carts keeps the larger quantity', () => {
    addCartLines([{ productId: 'soap', qty: 2 }]);
    startSignedInSync();
    emitServerCart({ soap: 12 });
    expect(getLocalQuantities()).toEqual({ soap: 12 });
  });

  test('nothing is written before the saved cart has arrived', async () => {
    startSignedInSync();
    addCartLines([{ productId: 'soap', qty: 2 }]);
    await jest.runAllTimersAsync();
    expect(saveCartLine).not.toHaveBeenCalled();
  });

  test('a line that the guest removed stays in the saved cart', () => {
    addCartLines([{ productId: 'soap', qty: 2 }]);
    setCartLineQty('soap', 0);
    startSignedInSync();
    emitServerCart({ soap: 12 });
    expect(getLocalQuantities()).toEqual({ soap: 12 });
  });
});

describe('with a synced cart', () => {
  beforeEach(() => {
    startSignedInSync();
    emitServerCart({ soap: 2 });
  });

  test('a line removed on another device is not written back', async () => {
    emitServerCart({});
    await jest.runAllTimersAsync();
    expect(getLocalQuantities()).toEqual({});
    expect(saveCartLine).not.toHaveBeenCalled();
  });

  test('a line removed offline is deleted after reconnecting', async () => {
    stopSync();
    setCartLineQty('soap', 0);
    startSignedInSync();
    emitServerCart({ soap: 2 });
    await jest.runAllTimersAsync();
    expect(getLocalQuantities()).toEqual({});
    expect(deleteCartLine).toHaveBeenCalledWith('asha', 'soap');
  });

  test('quick changes to a quantity make one write', async () => {
    [3, 4, 5].forEach((qty) => setCartLineQty('soap', qty));
    await jest.runAllTimersAsync();
    expect(saveCartLine.mock.calls).toEqual([['asha', expect.objectContaining({ qty: 5 })]]);
  });

  test('the acknowledgement of an older write keeps a newer change', async () => {
    let acknowledgeWrite;
    saveCartLine.mockReturnValueOnce(new Promise((resolve) => (acknowledgeWrite = resolve)));
    setCartLineQty('soap', 3);
    await jest.runAllTimersAsync();

    setCartLineQty('soap', 9);
    acknowledgeWrite();
    await jest.advanceTimersByTimeAsync(0);
    emitServerCart({ soap: 3 });

    expect(getLocalQuantities()).toEqual({ soap: 9 });
  });
});
