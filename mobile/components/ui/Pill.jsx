import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACE, TONES } from '../../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Pill({ label, tone = 'brand', icon, solid, style }) {
  const { ink, tint } = TONES[tone];
  const inkProps = solid ? { color: 'inverse' } : { tone };
  const backgroundColor = solid ? (COLORS[tone] ?? ink) : tint;
  // The outer row keeps the pill at its content width inside a column.
  return (
    <Row style={[styles.container, style]}>
      <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
        {icon ? <Icon name={icon} size="xs" {...inkProps} /> : null}
        <Text variant="captionStrong" {...inkProps}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.field,
  },
});
