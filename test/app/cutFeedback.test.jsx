import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import CutFeedback from '../../mobile/components/slash/CutFeedback';
import { CUT_TIMELINE } from '../../mobile/components/slash/cutTimeline';
import { renderWithProviders } from './support/render';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-haptics');
jest.useFakeTimers();

const queryAnimation = () => screen.queryByTestId('cut-animation', { includeHiddenElements: true });

async function renderFeedback({ isMotionReduced = false } = {}) {
  jest.clearAllMocks();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  renderWithProviders(<CutFeedback price={100_000} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const dropPrice = () => screen.rerender(<CutFeedback price={90_000} />);

test('opening a campaign plays no animation', async () => {
  await renderFeedback();
  expect(queryAnimation()).toBeNull();
});

test('a price drop animates the amount cut', async () => {
  await renderFeedback();
  dropPrice();
  expect(queryAnimation()).toHaveTextContent(/−10,000/);
});

test('reduced motion skips the animation', async () => {
  await renderFeedback({ isMotionReduced: true });
  dropPrice();
  expect(queryAnimation()).toBeNull();
});

test('a price drop vibrates once', async () => {
  await renderFeedback({ isMotionReduced: true });
  dropPrice();
  await act(() => jest.advanceTimersByTimeAsync(CUT_TIMELINE.fade));
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});
