import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { COLORS } from '../../constants/theme';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.page } };

/**
 * Puts the tabs under a screen opened by a link, so that the system's back action leads to them.
 * A browser has its own history, and there the hidden tabs would only cost data.
 */
export const TAB_STACK_SETTINGS = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

/** A stack whose screens draw their own Header. */
export default function AppStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
