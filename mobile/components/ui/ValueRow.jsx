import { StyleSheet } from 'react-native';
import Row from './Row';
import Text from './Text';

const TEXT_VARIANTS = { plain: 'body', strong: 'bodyStrong', total: 'figure' };

export default function ValueRow({ label, value, variant = 'plain', color, action }) {
  return (
    <Row gap="md">
      <Text flex variant={TEXT_VARIANTS[variant]} color={color}>
        {label}
      </Text>
      <Text variant={TEXT_VARIANTS[variant]} color={color} align="right" style={styles.value}>
        {value}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '62%' },
});
