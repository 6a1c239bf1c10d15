import { StyleSheet } from 'react-native';

import ScrollRow from '../ui/ScrollRow';
import SectionHeader from '../ui/SectionHeader';
import ProductCard from './ProductCard';

/** A heading above a horizontal row of cards. Renders nothing if `items` is empty. */
export default function ProductStrip({ title, items }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ScrollRow>
        {items.map((item) => (
          <ProductCard key={item.id} item={item} style={styles.card} />
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: 152, flexGrow: 0 },
});
