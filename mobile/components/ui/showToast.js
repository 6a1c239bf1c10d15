import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { DURATIONS } from '../../constants/theme';

let lastToast = null;

/** Shows the last toast for the rest of its duration, in the topmost ToastHost. */
export function presentLastToast() {
  if (!lastToast) return;
  const { message, tone, expiresAt } = lastToast;
  const visibilityTime = expiresAt - Date.now();
  if (visibilityTime > 0) Toast.show({ text1: message, props: { tone }, visibilityTime });
}

export function showToast(message, { tone = 'success' } = {}) {
  lastToast = { message, tone, expiresAt: Date.now() + DURATIONS.toast };
  presentLastToast();
  AccessibilityInfo.announceForAccessibility(message);
}
