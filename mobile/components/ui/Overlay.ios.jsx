import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * Not a Modal: UIKit dismisses only the upper one of two modals that close together, and the lower
 * one then blocks every touch. A window overlay has no presentation order.
 */
export default function Overlay({ visible, onRequestClose, children }) {
  if (!visible) return null;
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onRequestClose} style={styles.content}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
