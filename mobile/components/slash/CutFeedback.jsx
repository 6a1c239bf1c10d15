import * as Haptics from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';

import { useReducedMotion } from '../ui/useReducedMotion';
import CutAnimation from './CutAnimation';
import { CUT_TIMELINE } from './cutTimeline';

/** Marks each drop of `price` with a vibration, an announcement and, if allowed, the animation. */
export default function CutFeedback({ price }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [lastPrice, setLastPrice] = useState(price);
  const [cut, setCut] = useState(null);

  if (price !== lastPrice) {
    setLastPrice(price);
    setCut(isFocused && price < lastPrice ? { previousPrice: lastPrice, price } : null);
  }

  const signalCut = useEffectEvent(() => {
    // A browser blocks a vibration that no tap preceded, as on the owner's screen.
    if (Platform.OS !== 'web') Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    const values = { amount: cut.previousPrice - cut.price, price: cut.price };
    AccessibilityInfo.announceForAccessibility(t('slash.cutAnnouncement', values));
  });
  useEffect(() => {
    if (!cut) return undefined;
    const timeoutId = setTimeout(() => signalCut(), CUT_TIMELINE.blade);
    return () => clearTimeout(timeoutId);
  }, [cut]);

  if (!cut || isMotionReduced) return null;
  return <CutAnimation key={cut.price} {...cut} onEnd={() => setCut(null)} />;
}
