import { fireEvent, render, screen } from '@testing-library/react-native';
import QueryView from '../../../mobile/components/ui/QueryView';
import Text from '../../../mobile/components/ui/Text';
import '../../../mobile/lib/i18n';

function renderQuery(query, props) {
  render(
    <QueryView query={query} {...props}>
      {(data) => <Text>{data.title}</Text>}
    </QueryView>,
  );
}

test('shows a skeleton during the first fetch', () => {
  renderQuery({ fetchStatus: 'fetching' });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the offline state when the query is paused without data', () => {
  renderQuery({ fetchStatus: 'paused' });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('refetches from the error state', () => {
  const refetch = jest.fn();
  renderQuery({ isError: true, refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test.each([{ fetchStatus: 'paused' }, { isError: true }])('shows cached data with %j', (state) => {
  renderQuery({ ...state, data: { title: 'Sufuria' } });
  expect(screen.getByText('Sufuria')).toBeOnTheScreen();
});

test('shows the not-found state when data is null', () => {
  renderQuery({ data: null });
  expect(screen.getByText("We couldn't find this")).toBeOnTheScreen();
});

test('shows the empty element when data is an empty array', () => {
  renderQuery({ data: [] }, { empty: <Text>No orders yet</Text> });
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});
