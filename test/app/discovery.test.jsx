import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import ProductCard from '../../mobile/components/products/ProductCard';
import FilterSheet from '../../mobile/components/search/FilterSheet';
import { getProductPreview } from '../../mobile/lib/productPreview';
import { applyUid } from '../../mobile/store/accountStore';
import { addRecentSearch, useHistoryStore } from '../../mobile/store/historyStore';
import { renderWithProviders, signInAs } from './support/render';

const mockNavigation = { push: jest.fn() };

jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));
jest.mock('../../mobile/lib/offlineCache');

const CARD = { id: 'kettle', title: 'Kettle', categoryId: 'baby', image: null, price: 3000 };

function renderFlashCard(endAt) {
  renderWithProviders(<ProductCard item={{ ...CARD, flash: { regularPrice: 5000, endAt } }} />);
}

function submitPriceRange(minPrice, maxPrice) {
  const onApply = jest.fn();
  renderWithProviders(<FilterSheet filters={{}} onApply={onApply} onClose={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Lowest price'), minPrice);
  fireEvent.changeText(screen.getByLabelText('Highest price'), maxPrice);
  fireEvent.press(screen.getByText('Show products'));
  return onApply;
}

afterEach(() => useHistoryStore.setState(useHistoryStore.getInitialState()));

test('a card shows the flash price during its sale', () => {
  renderFlashCard(Date.now() + 60_000);
  expect(screen.getByText('TSh 3,000')).toBeOnTheScreen();
});

test('a cached card shows the regular price after its sale has ended', () => {
  renderFlashCard(Date.now() - 1);
  expect(screen.queryByText('TSh 3,000')).toBeNull();
  expect(screen.getByText('TSh 5,000')).toBeOnTheScreen();
});

test('pressing a card passes its data to the product page', () => {
  renderWithProviders(<ProductCard item={CARD} />);
  fireEvent.press(screen.getByText('Kettle'));
  expect(mockNavigation.push).toHaveBeenCalledWith('product/[id]', { id: 'kettle' });
  expect(getProductPreview('kettle')).toEqual(CARD);
});

test('the filter sheet applies only the filters that are set', async () => {
  const onApply = submitPriceRange('', '20,000/=');
  await waitFor(() => expect(onApply).toHaveBeenCalledWith({ maxPrice: 20_000 }));
});

test('the filter sheet refuses a reversed price range', async () => {
  const onApply = submitPriceRange('9000', '5000');
  expect(await screen.findByText('Enter at least the lowest price, TSh 9,000.')).toBeOnTheScreen();
  expect(onApply).not.toHaveBeenCalled();
});

test('a repeated search moves to the front of the recent searches', () => {
  ['viatu', 'simu', ' Viatu '].forEach(addRecentSearch);
  expect(useHistoryStore.getState().recentSearches).toEqual(['Viatu', 'simu']);
});

test('signing out erases the recent searches', () => {
  signInAs();
  addRecentSearch('viatu');
  applyUid(null);
  expect(useHistoryStore.getState().recentSearches).toEqual([]);
});
