import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

/** A horizontal scroller. `bleed` extends it over the page padding, to the screen edges. */
export default function ScrollRow({ gap = 'md', bleed = true, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed && styles.bleed]}
      contentContainerStyle={[styles.content, { gap: SPACE[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxs },
});
