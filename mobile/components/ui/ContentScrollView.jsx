import { useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';
import { ScrollIntoViewContext } from './ScrollIntoViewContext';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useReducedMotion } from './useReducedMotion';

/** The vertical scroller of a Screen or Sheet. Props are those of ScrollView. */
export default function ContentScrollView(props) {
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const keyboardProps = useFocusedInputScroll(scrollRef);

  const scrollIntoView = useCallback(
    (view) => {
      const scrollView = scrollRef.current;
      view.measureLayout(scrollView.getInnerViewRef(), (_x, y) => {
        scrollView.scrollTo({ y: Math.max(0, y - SPACE.lg), animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...keyboardProps}
        {...props}
      />
    </ScrollIntoViewContext>
  );
}
