import { Platform, StyleSheet, Switch } from 'react-native';
import { COLORS } from '../../../constants/theme';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

const SWITCH_COLORS = {
  trackColor: { false: COLORS.fieldBorder, true: COLORS.brand },
  thumbColor: COLORS.surface,
  ...Platform.select({ web: { activeThumbColor: COLORS.surface } }),
};

export default function SwitchRow({ label, hint, value, onChange, disabled }) {
  // The native Switch does not map `aria-label`.
  const labelProps = Platform.select({
    web: { 'aria-label': label },
    default: { accessibilityLabel: label },
  });

  // The text extends the touch target; screen readers focus only the Switch.
  return (
    <Row gap="md">
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </Touchable>
      <Switch
        {...labelProps}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        style={styles.switch}
        {...SWITCH_COLORS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, justifyContent: 'center' },
  switch: { alignSelf: 'center' },
});
