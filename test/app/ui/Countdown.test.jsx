import { HOUR_MS } from '@fyeka/domain/time';
import { act, render, screen } from '@testing-library/react-native';
import Countdown from '../../../mobile/components/ui/Countdown';
import '../../../mobile/lib/i18n';

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('counts down in total hours, minutes and seconds', () => {
  render(<Countdown endsAt={48 * HOUR_MS} />);
  advanceTime(1000);
  expect(screen.getByRole('timer')).toHaveTextContent('47:59:59');
});

test('reads the time from getTime instead of the device clock', () => {
  render(<Countdown endsAt={3 * HOUR_MS} getTime={() => Date.now() + HOUR_MS} />);
  expect(screen.getByRole('timer')).toHaveTextContent('02:00:00');
});

test('shows zero when endsAt is in the past', () => {
  render(<Countdown endsAt={-5000} />);
  expect(screen.getByRole('timer')).toHaveTextContent('00:00:00');
});
