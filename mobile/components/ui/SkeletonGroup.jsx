import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { DURATIONS, OPACITY, SPACE } from '../../constants/theme';
import { USE_NATIVE_DRIVER } from './animation';
import { useReducedMotion } from './useReducedMotion';

/** Animates its Skeleton blocks together and exposes them as one loading indicator. */
export default function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const createFade = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: DURATIONS.pulse,
        useNativeDriver: USE_NATIVE_DRIVER,
      });
    const animation = Animated.loop(
      Animated.sequence([createFade(OPACITY.disabled), createFade(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      style={[styles.group, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.md },
});
