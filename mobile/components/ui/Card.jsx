import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACE, TONES } from '../../constants/theme';
import Touchable from './Touchable';

/** A pressable card takes its buttons in `footer`, which is outside the press target. */
export default function Card({
  onPress,
  label,
  edge,
  tone,
  gap = 'sm',
  padded = true,
  footer,
  flex,
  grow,
  style,
  children,
  ...props
}) {
  const bodyStyle = [styles.grow, { gap: SPACE[gap] }, padded && styles.padded];
  return (
    <View
      style={[
        styles.card,
        tone ? { backgroundColor: TONES[tone].tint } : SHADOWS.card,
        edge && [styles.edge, { borderLeftColor: TONES[edge].ink }],
        !padded && styles.clipped,
        flex && styles.flex,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={bodyStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.surface, borderRadius: RADIUS.card },
  edge: { borderLeftWidth: SPACE.xs },
  clipped: { overflow: 'hidden' },
  flex: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
