import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACE, TONES } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';
import { usePendingAction } from './usePendingAction';

const VARIANTS = {
  primary: { backgroundColor: COLORS.brand, color: 'inverse' },
  secondary: { backgroundColor: COLORS.brandTint, color: 'brand' },
  slash: { backgroundColor: COLORS.slash, color: 'inverse' },
  danger: { backgroundColor: TONES.danger.tint, color: 'danger' },
  link: { color: 'brand' },
};
const DISABLED = { backgroundColor: COLORS.border, color: 'secondary' };

/** When `onPress` returns a promise, the button is busy and ignores presses until it settles. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading,
  disabled,
  flex,
  style,
  ...props
}) {
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = Boolean(loading) || isPending;
  const isLink = variant === 'link';
  const isLarge = size === 'large' && !isLink;
  const { backgroundColor, color } = disabled ? DISABLED : VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={Boolean(disabled) || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor },
        isLarge && styles.large,
        isLink && styles.link,
        flex && styles.flex,
        style,
      ]}
      {...props}
    >
      <Row justify="center" style={isBusy && styles.hidden}>
        {icon ? <Icon name={icon} size={isLarge ? 'md' : 'sm'} color={color} /> : null}
        <Text variant={isLarge ? 'largeStrong' : 'bodyStrong'} color={color} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={COLORS[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  large: { minHeight: SIZES.button, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.button },
  link: { paddingHorizontal: 0, backgroundColor: COLORS.transparent },
  flex: { flex: 1 },
  hidden: { opacity: 0 },
});
