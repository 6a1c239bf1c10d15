import { StyleSheet } from 'react-native';
import { OPACITY, SPACE } from '../../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

export default function Checkbox({ label, value, onChange, disabled }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.checkbox, disabled && styles.disabled]}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size="lg"
        color={value ? 'brand' : 'secondary'}
      />
      <Text>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  disabled: { opacity: OPACITY.disabled },
});
