import { Text as NativeText, StyleSheet } from 'react-native';
import { COLORS, TONES, TYPE } from '../../constants/theme';

const ROLES = { title: 'heading', heading: 'heading' };

/** `color` is a key of COLORS. `tone` is a key of TONES, for text on that tone's tint. */
export default function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  flex,
  strikethrough,
  style,
  ...props
}) {
  return (
    <NativeText
      role={ROLES[variant]}
      style={[
        styles.text,
        TYPE[variant],
        { color: tone ? TONES[tone].ink : COLORS[color], textAlign: align },
        flex && styles.flex,
        strikethrough && styles.strikethrough,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  flex: { flex: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
});
