import { formatNumber } from '@fyeka/domain/money';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { COLORS, RADIUS } from '../../constants/theme';
import { USE_NATIVE_DRIVER } from '../ui/animation';
import Text from '../ui/Text';
import CountingPrice from './CountingPrice';
import { CUT_TIMELINE } from './cutTimeline';
import TagHalf from './TagHalf';

const { appear, blade, split, hold, fall, fade } = CUT_TIMELINE;

/** Derives every style from `elapsedMs`, so that one native animation drives them all. */
function createAnimatedStyles(elapsedMs) {
  const interpolateTime = (inputRange, outputRange) =>
    elapsedMs.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const tailSteps = [blade, split, hold, (hold + fall) / 2, fall];
  return {
    overlay: { opacity: interpolateTime([0, appear, fall, fade], [0, 1, 1, 0]) },
    tag: { transform: [{ scale: interpolateTime([0, appear, blade], [0.6, 1.06, 1]) }] },
    blade: {
      opacity: interpolateTime([appear, appear + 40, blade, blade + 80], [0, 1, 1, 0]),
      transform: [
        { rotate: '17.6deg' },
        { translateY: interpolateTime([appear, blade + 80], [-240, 240]) },
      ],
    },
    head: {
      transform: [
        { translateX: interpolateTime([blade, split], [0, -6]) },
        { rotate: interpolateTime([blade, split, hold], ['0deg', '-6deg', '-3deg']) },
      ],
    },
    tail: {
      opacity: interpolateTime(tailSteps, [1, 1, 1, 1, 0]),
      transform: [
        { translateX: interpolateTime(tailSteps, [0, 6, 8, 14, 24]) },
        { translateY: interpolateTime(tailSteps, [0, 18, 28, 100, 320]) },
        { rotate: interpolateTime(tailSteps, ['0deg', '7deg', '10deg', '22deg', '48deg']) },
      ],
    },
  };
}

/** A price tag is cut in two: the amount falls away and the price counts down. It blocks no touch. */
export default function CutAnimation({ previousPrice, price, onEnd }) {
  const [elapsedMs] = useState(() => new Animated.Value(0));
  const [animatedStyles] = useState(() => createAnimatedStyles(elapsedMs));
  const notifyEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const animation = Animated.timing(elapsedMs, {
      toValue: fade,
      duration: fade,
      easing: Easing.linear,
      useNativeDriver: USE_NATIVE_DRIVER,
    });
    animation.start(({ finished }) => {
      if (finished) notifyEnd();
    });
    return () => animation.stop();
  }, [elapsedMs]);

  return (
    <Animated.View
      aria-hidden
      testID="cut-animation"
      style={[StyleSheet.absoluteFill, styles.overlay, animatedStyles.overlay]}
    >
      <Animated.View style={[styles.tag, animatedStyles.tag]}>
        <TagHalf side="head" style={animatedStyles.head}>
          <Text variant="captionStrong" color="slash" allowFontScaling={false}>
            TSh
          </Text>
          <CountingPrice
            variant="title"
            price={price}
            initialPrice={previousPrice}
            format={formatNumber}
            allowFontScaling={false}
          />
        </TagHalf>
        <Animated.View style={[styles.blade, animatedStyles.blade]} />
        <TagHalf side="tail" style={animatedStyles.tail}>
          <Text variant="figure" allowFontScaling={false}>
            −{formatNumber(previousPrice - price)}
          </Text>
        </TagHalf>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.backdrop,
    pointerEvents: 'none',
  },
  tag: { flexDirection: 'row', alignItems: 'center' },
  // The margins cancel the width, and centre the blade on the slanted edge.
  blade: {
    zIndex: 1,
    width: 4,
    height: 180,
    marginLeft: -16,
    marginRight: 12,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.brandSoft,
  },
});
