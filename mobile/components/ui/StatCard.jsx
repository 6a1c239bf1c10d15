import { StyleSheet } from 'react-native';
import Card from './Card';
import FittedText from './FittedText';
import Text from './Text';

/** Belongs in a `<Row wrap gap="md" align="stretch">`. */
export default function StatCard({ label, value, color, onPress }) {
  return (
    <Card gap="xxs" onPress={onPress} style={styles.card}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <FittedText variant="figure" color={color}>
        {value}
      </FittedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 136 },
});
