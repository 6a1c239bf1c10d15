import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';

// Above this count the segments are too narrow, and a plain bar is rendered.
const MAX_SEGMENT_COUNT = 20;

/** `segmented` renders `max` slanted segments and fills `value` of them. */
export default function ProgressBar({ value, max = 1, label, color = 'brand', segmented }) {
  const percent = max > 0 ? Math.floor(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  const isSegmented = segmented && max <= MAX_SEGMENT_COUNT;
  const fill = { backgroundColor: COLORS[color] };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? `${percent}%`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={isSegmented ? styles.segments : styles.track}
    >
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.segment, index < value && fill]}>
            {index > 0 && <View style={styles.separator} />}
          </View>
        ))
      ) : (
        <View style={[styles.bar, fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.border,
  },
  bar: { height: '100%', borderRadius: RADIUS.round },
  segments: {
    flexDirection: 'row',
    height: 14,
    overflow: 'hidden',
    borderRadius: SPACE.xs,
    borderTopLeftRadius: RADIUS.field,
    borderBottomRightRadius: RADIUS.field,
  },
  segment: { flex: 1, backgroundColor: COLORS.border },
  // A rotated separator, because Android does not apply skew transforms reliably.
  separator: {
    position: 'absolute',
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    left: -2.5,
    width: 5,
    backgroundColor: COLORS.surface,
    transform: [{ rotate: '18deg' }],
  },
});
