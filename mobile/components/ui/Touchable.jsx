import { Pressable, StyleSheet } from 'react-native';
import { OPACITY, SIZES } from '../../constants/theme';

export default function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touch, minHeight: SIZES.touch },
  pressed: { opacity: OPACITY.pressed },
});
