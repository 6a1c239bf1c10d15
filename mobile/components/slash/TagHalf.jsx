import { Animated, StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/theme';

const HEIGHT = 88;
const SLANT_WIDTH = 28;
// A square whose rounded corners span HEIGHT when it is rotated by 45 degrees.
const POINT_SIZE = 66;
const HOLE_SIZE = 14;

/** One half of the price tag. The slanted edges are border triangles, which need no image. */
export default function TagHalf({ side, style, children }) {
  if (side === 'tail') {
    return (
      <Animated.View style={[styles.half, styles.tail, style]}>
        <View style={styles.tailEdge} />
        <View style={[styles.body, styles.tailBody]}>{children}</View>
      </Animated.View>
    );
  }
  return (
    <Animated.View style={[styles.half, styles.head, style]}>
      <View style={styles.point} />
      <View style={styles.hole} />
      <View style={[styles.body, styles.headBody]}>{children}</View>
      <View style={styles.headEdge} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  half: { flexDirection: 'row', alignItems: 'center', height: HEIGHT },
  body: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  head: { paddingLeft: HEIGHT / 2 },
  headBody: { minWidth: 108, backgroundColor: COLORS.surface },
  point: {
    position: 'absolute',
    left: (HEIGHT - POINT_SIZE) / 2,
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: RADIUS.badge,
    backgroundColor: COLORS.surface,
    transform: [{ rotate: '45deg' }],
  },
  hole: {
    position: 'absolute',
    left: SPACE.xl,
    width: HOLE_SIZE,
    height: HOLE_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.secondary,
  },
  // Each edge overlaps its body by one point, which hides the antialiased seam.
  headEdge: {
    marginLeft: -1,
    borderTopWidth: HEIGHT,
    borderRightWidth: SLANT_WIDTH,
    borderTopColor: COLORS.surface,
    borderRightColor: COLORS.transparent,
  },
  tail: { marginLeft: -SLANT_WIDTH },
  tailEdge: {
    marginRight: -1,
    borderBottomWidth: HEIGHT,
    borderLeftWidth: SLANT_WIDTH,
    borderBottomColor: COLORS.mark,
    borderLeftColor: COLORS.transparent,
  },
  tailBody: {
    minWidth: 80,
    paddingRight: SPACE.md,
    borderTopRightRadius: RADIUS.field,
    borderBottomRightRadius: RADIUS.field,
    backgroundColor: COLORS.mark,
  },
});
