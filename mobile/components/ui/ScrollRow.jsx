import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

/** A horizontal scroller that extends over the page padding, to the screen edges. */
export default function ScrollRow({ gap = 'md', ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap: SPACE[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxs },
});
