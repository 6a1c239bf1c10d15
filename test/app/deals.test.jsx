import { HOUR_MS, MINUTE_MS } from '@fyeka/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';

import DealsScreen from '../../mobile/components/deals/DealsScreen';
import FlashSaleStrip from '../../mobile/components/deals/FlashSaleStrip';
import VoucherBanners from '../../mobile/components/deals/VoucherBanners';
import ProductVouchers from '../../mobile/components/productPage/ProductVouchers';
import { listDeals } from '../../mobile/lib/deals';
import { queryClient } from '../../mobile/lib/queryClient';
import { primeShopConfig } from '../../mobile/lib/shopConfig';
import { useCartStore } from '../../mobile/store/cartStore';
import { renderWithProviders } from './support/render';

jest.mock('../../mobile/lib/deals');
jest.mock('../../mobile/components/slash/SlashSection', () => () => null);
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
  useNavigation: () => ({}),
}));

const SERVER_TIME = Date.parse('2027-03-10T09:00:00Z');
const SALE = {
  id: 'sale',
  productId: 'headset',
  title: 'Wireless headset',
  image: null,
  categoryId: 'electronics',
  salePrice: 24_000,
  regularPrice: 40_000,
  qtySold: 6,
  qtyLeft: 14,
  startAt: SERVER_TIME,
  endAt: SERVER_TIME + 2 * MINUTE_MS,
};
const VOUCHER = {
  id: 'voucher',
  code: 'LEO5000',
  kind: 'fixed',
  value: 5000,
  minSpend: 50_000,
  maxDiscount: null,
  startAt: SERVER_TIME,
  endAt: Date.parse('2027-03-31T21:00:00Z'),
};

// The phone's clock is five hours fast in every test.
beforeEach(() => {
  jest.useFakeTimers({ now: SERVER_TIME + 5 * HOUR_MS });
  primeShopConfig({ serverTime: SERVER_TIME });
});
afterEach(() => jest.useRealTimers());

test("a sale joins the strip when it starts by the server's clock", () => {
  renderWithProviders(
    <FlashSaleStrip flashSales={[{ ...SALE, startAt: SERVER_TIME + MINUTE_MS }]} />,
  );
  expect(screen.queryByText(SALE.title)).toBeNull();
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(screen.getByText(SALE.title)).toBeVisible();
});

test("a sale leaves the strip when it ends by the server's clock", () => {
  renderWithProviders(<FlashSaleStrip flashSales={[SALE]} />);
  expect(screen.getByText('14 left')).toBeVisible();
  act(() => jest.advanceTimersByTime(2 * MINUTE_MS));
  expect(screen.queryByText('Flash sale')).toBeNull();
});

test('a voucher that ends at midnight shows its last day', async () => {
  renderWithProviders(<VoucherBanners showAll vouchers={[VOUCHER]} />);
  expect(await screen.findByText(/Until 31 Mar 2027/)).toBeVisible();
});

test('Use puts the voucher code in the cart', () => {
  renderWithProviders(<VoucherBanners vouchers={[VOUCHER]} />);
  fireEvent.press(screen.getByRole('button', { name: 'Use' }));
  expect(useCartStore.getState().voucherCode).toBe('LEO5000');
});

test("a product page offers Home's vouchers", () => {
  queryClient.setQueryData(['products', 'home'], { vouchers: [VOUCHER] });
  renderWithProviders(<ProductVouchers />);
  expect(screen.getByText(/TSh 5,000/)).toBeOnTheScreen();
});

describe('"Show more" on the Deals tab', () => {
  async function loadSecondPage(cursors, items) {
    listDeals.mockReset().mockResolvedValue({ items, cursor: null });
    listDeals.mockResolvedValueOnce({
      items: [SALE],
      vouchers: [VOUCHER],
      cursor: null,
      ...cursors,
    });
    renderWithProviders(<DealsScreen />);
    const button = await screen.findByRole('button', { name: 'Show more' });
    await act(async () => fireEvent.press(button));
  }

  test('adds the next vouchers', async () => {
    await loadSecondPage({ voucherCursor: VOUCHER.id }, [
      { ...VOUCHER, id: 'next', code: 'KESHO' },
    ]);
    expect(await screen.findByText(/KESHO/)).toBeOnTheScreen();
    expect(listDeals).toHaveBeenLastCalledWith({ list: 'vouchers', cursor: VOUCHER.id });
  });

  test('adds the next upcoming sales', async () => {
    const nextSale = {
      ...SALE,
      id: 'next',
      productId: 'teapot',
      title: 'Teapot',
      startAt: SERVER_TIME + MINUTE_MS,
    };
    await loadSecondPage({ upcomingCursor: SALE.id }, [nextSale]);
    expect(await screen.findByText('Teapot')).toBeOnTheScreen();
    expect(listDeals).toHaveBeenLastCalledWith({ list: 'upcomingSales', cursor: SALE.id });
  });
});
