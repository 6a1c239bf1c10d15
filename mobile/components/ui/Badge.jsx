import { StyleSheet, View } from 'react-native';
import { COLORS, COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../constants/theme';
import Text from './Text';

const MAX_COUNT = 99;

/** `count` is a number, or a text such as '9+' when only a lower bound is known. */
export default function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="inverse"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.slash,
  },
});
