import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { SIZES } from '../../constants/theme';

// Room for the field's hint or error.
const BOTTOM_MARGIN = SIZES.touch;

/**
 * Returns ScrollView props that keep the focused input in view when the keyboard shrinks the
 * viewport. Android does this itself; iOS does not for a multiline input.
 */
export function useFocusedInputScroll(scrollRef) {
  const offsetRef = useRef(0);

  function handleScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const scrollView = scrollRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView) return;
    input.measureLayout(scrollView.getInnerViewRef(), (_x, y, _width, height) => {
      const minOffset = Math.min(y, y + height + BOTTOM_MARGIN - layout.height);
      if (offsetRef.current < minOffset) scrollView.scrollTo({ y: minOffset });
    });
  }

  return Platform.OS === 'ios' ? { onScroll: handleScroll, onLayout: handleLayout } : null;
}
