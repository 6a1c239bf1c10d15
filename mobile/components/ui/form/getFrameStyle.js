import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SIZES, SPACE } from '../../../constants/theme';

/** Returns the style of the box around a text input or picker. */
export function getFrameStyle({ isFocused, isInvalid, disabled }) {
  return [
    styles.frame,
    isInvalid ? styles.invalid : isFocused && styles.focused,
    disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZES.field,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: COLORS.fieldBorder,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.brand, ...SHADOWS.focus },
  invalid: { borderColor: COLORS.danger },
  disabled: { backgroundColor: COLORS.muted },
});
