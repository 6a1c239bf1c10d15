import { StyleSheet } from 'react-native';
import { COLORS, OPACITY, RADIUS, SHADOWS, SIZES } from '../../constants/theme';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  tinted: 'brand',
  primary: 'inverse',
  onHero: 'inverse',
  floating: 'text',
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  badge,
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      label={badge ? `${label}, ${badge}` : label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size="lg" color={color ?? ICON_COLORS[variant]} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touch,
    height: SIZES.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  tinted: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.brandTint,
  },
  primary: { backgroundColor: COLORS.brand },
  onHero: { backgroundColor: COLORS.heroOverlay },
  floating: { backgroundColor: COLORS.surface, ...SHADOWS.card },
  disabled: { opacity: OPACITY.disabled },
  badge: { position: 'absolute', top: 0, right: 0 },
});
