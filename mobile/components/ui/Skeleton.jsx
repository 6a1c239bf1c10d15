import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';

/** One placeholder block, for use inside a SkeletonGroup. */
export default function Skeleton({ width = '100%', height = 14, radius = 'badge' }) {
  return <View style={[styles.block, { width, height, borderRadius: RADIUS[radius] }]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: COLORS.border },
});
