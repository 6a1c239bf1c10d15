import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** `gap` and `padding` are keys of SPACE; `align` and `justify` are flexbox values. */
export default function Column({ gap, padding, align, justify, flex, style, ...props }) {
  const layout = {
    gap: SPACE[gap],
    padding: SPACE[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, flex && styles.flex, style]} {...props} />;
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
});
