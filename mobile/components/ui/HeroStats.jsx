import { StyleSheet } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** A translucent panel inside a Hero. `items` is an array of `{ label, value }`. */
export default function HeroStats({ items }) {
  return (
    <Row wrap gap="md" padding="md" align="flex-start" style={styles.panel}>
      {items.map(({ label, value }) => (
        <Column key={label} style={styles.item}>
          <Text variant="caption" color="inverse">
            {label}
          </Text>
          <Text variant="largeStrong" color="inverse">
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.button, backgroundColor: COLORS.heroOverlay },
  item: { flexGrow: 1, flexBasis: 120 },
});
