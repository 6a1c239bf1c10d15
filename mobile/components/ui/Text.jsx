import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { COLORS, MAX_FONT_SCALE, TONES, TYPE } from '../../constants/theme';

const ROLES = { title: 'heading', heading: 'heading' };
const FIGURE_PATTERN = /TSh \d|\b0\d{3} \d{3} \d{3}\b/g;
const LONE_AMOUNT_PATTERN = /^\S?TSh [\d,]+$/;

/**
 * Keeps each amount and phone number on one line with no-break spaces. Doing so at display time
 * leaves shared, exported and SMS text with plain spaces. A lone amount only wraps when it can't fit,
 * and then must break after the currency instead of between digits.
 */
function bindFigures(child) {
  if (typeof child !== 'string' || LONE_AMOUNT_PATTERN.test(child)) return child;
  return child.replace(FIGURE_PATTERN, (figure) => figure.replaceAll(' ', '\u00A0'));
}

/** `color` is a key of COLORS. `tone` is a key of TONES, for text on that tone's tint. */
export default function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  flex,
  strikethrough,
  style,
  children,
  ...props
}) {
  return (
    <NativeText
      role={ROLES[variant]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPE[variant],
        { color: tone ? TONES[tone].ink : COLORS[color], textAlign: align },
        flex && styles.flex,
        strikethrough && styles.strikethrough,
        style,
      ]}
      {...props}
    >
      {Array.isArray(children) ? Children.map(children, bindFigures) : bindFigures(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  flex: { flex: 1 },
  strikethrough: { textDecorationLine: 'line-through' },
});
