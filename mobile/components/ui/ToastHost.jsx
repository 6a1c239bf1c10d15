import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLORS, MAX_WIDTHS, RADIUS, SHADOWS, SPACE } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import { presentLastToast } from './showToast';
import Text from './Text';

const ICONS = { success: 'checkmark-circle', danger: 'alert-circle' };

const CONFIG = {
  message: ({ isVisible, text1, props: { tone } }) =>
    isVisible && (
      <Row role="status" padding="md" style={styles.toast}>
        <Icon name={ICONS[tone] ?? 'information-circle'} size="lg" tone={tone} />
        <Text variant="bodyStrong">{text1}</Text>
      </Row>
    ),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // A toast outlives the Sheet in which it was shown: on unmount it moves to the next host.
  useEffect(() => presentLastToast, []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Toast config={CONFIG} type="message" swipeable={false} topOffset={insets.top + SPACE.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The header controls under a toast stay pressable.
  overlay: { pointerEvents: 'none' },
  toast: {
    maxWidth: MAX_WIDTHS.dialog,
    marginHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
    ...SHADOWS.floating,
  },
});
