import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../ui/useReducedMotion';
import { CUT_TIMELINE } from './cutTimeline';

/** Returns a price that counts from `initialPrice` to `price` once the blade has passed. */
export function useCountingPrice(price, initialPrice = price) {
  const isMotionReduced = useReducedMotion();
  const [shownPrice, setShownPrice] = useState(initialPrice);
  const [animatedPrice] = useState(() => new Animated.Value(initialPrice));

  useEffect(() => {
    const listenerId = animatedPrice.addListener(({ value }) => setShownPrice(Math.round(value)));
    const animation = Animated.timing(animatedPrice, {
      toValue: price,
      delay: CUT_TIMELINE.blade,
      duration: CUT_TIMELINE.count - CUT_TIMELINE.blade,
      easing: Easing.out(Easing.cubic),
      // The native driver cannot change text.
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedPrice.removeListener(listenerId);
    };
  }, [animatedPrice, price]);

  return isMotionReduced ? price : shownPrice;
}
