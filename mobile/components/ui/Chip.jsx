import { StyleSheet } from 'react-native';
import { COLORS, OPACITY, RADIUS, SPACE } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A button, or a checkbox when `selected` is defined. Pass role="radio" for a single choice. */
export default function Chip({ label, selected, icon, trailingIcon, disabled, ...props }) {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={selected}
      disabled={disabled}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
      {...props}
    >
      {icon ? <Icon name={icon} size="sm" color="brand" /> : null}
      <Text variant="bodyStrong" color={selected ? 'brand' : 'text'}>
        {label}
      </Text>
      {trailingIcon ? (
        <Icon name={trailingIcon} size="sm" color={selected ? 'brand' : 'secondary'} />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.brand, backgroundColor: COLORS.brandTint },
  disabled: { opacity: OPACITY.disabled },
});
