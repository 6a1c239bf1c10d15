import { act, renderHook } from '@testing-library/react-native';

import { useProductSelection } from '../../mobile/hooks/useProductSelection';
import { buildProduct, NOW } from '../domain/cartFixtures';

const PRICES = { retailPrice: 5000, wholesaleTiers: [{ minQty: 10, unitPrice: 4000 }] };

function renderSelection(productFields, pageFields) {
  const page = {
    product: buildProduct({ ...PRICES, ...productFields }),
    store: { id: 'store', ownerId: 'seller', status: 'active' },
    flashSales: {},
    flashPurchasedQty: {},
    ...pageFields,
  };
  return renderHook(() => useProductSelection(page)).result;
}

function renderWithSale(startAt, endAt) {
  const saleWindow = { id: 'sale', startAt, endAt };
  const sale = { ...saleWindow, salePrice: 3000, qtyLimit: 9, qtySold: 0, sellerPrices: PRICES };
  return renderSelection({ flashWindows: [saleWindow] }, { flashSales: { sale } });
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('variants count together toward a tier', () => {
  const variants = ['red', 'blue'].map((id) => ({ id, name: id, stock: 50, reserved: 0 }));
  const selection = renderSelection({ variants });
  act(() => {
    selection.current.setQty('red', 6);
    selection.current.setQty('blue', 4);
  });
  expect(selection.current.quote.subtotal).toBe(40_000);
});

test('a wholesale-only product starts at its minimum', () => {
  expect(renderSelection({ wholesaleOnly: true }).current.totalQty).toBe(10);
});

test('a wholesale-only product with stock below its minimum is sold out', () => {
  expect(renderSelection({ wholesaleOnly: true, stock: 9 }).current.isSoldOut).toBe(true);
});

test('the price drops when a flash sale starts', () => {
  const selection = renderWithSale(NOW + 5000, NOW + 60_000);
  expect(selection.current.price.unitPrice).toBe(5000);
  act(() => jest.advanceTimersByTime(5000));
  expect(selection.current.price.unitPrice).toBe(3000);
});

test('the price returns when a flash sale ends', () => {
  const selection = renderWithSale(NOW, NOW + 5000);
  expect(selection.current.price.unitPrice).toBe(3000);
  act(() => jest.advanceTimersByTime(5000));
  expect(selection.current.price.unitPrice).toBe(5000);
});
