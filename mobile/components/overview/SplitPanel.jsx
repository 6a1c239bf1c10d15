import { StyleSheet } from 'react-native';

import Column from '../ui/Column';

/** In a wrapping Row: the full width on a phone, and half of it on a wide screen. */
export default function SplitPanel({ children }) {
  return (
    <Column gap="md" style={styles.panel}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 360, maxWidth: '100%' },
});
