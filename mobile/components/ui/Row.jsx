import { StyleSheet } from 'react-native';
import Column from './Column';

export default function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
