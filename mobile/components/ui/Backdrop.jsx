import { Pressable, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';

/** Hidden from screen readers, which use the modal's own close button. */
export default function Backdrop({ onPress }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop, outlineStyle: 'solid', outlineWidth: 0 },
});
