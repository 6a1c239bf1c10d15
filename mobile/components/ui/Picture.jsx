import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { getPastel } from './getPastel';
import Illustration from './Illustration';

/**
 * `source` is a URL. The Illustration named `fallback` is shown when it is missing or fails to load.
 * Without `size`, the picture fills its parent's width at `aspectRatio`.
 */
export default function Picture({
  source,
  fallback,
  label,
  seed,
  size,
  aspectRatio = 1,
  radius = 'field',
  style,
  children,
  ...props
}) {
  const [failedSource, setFailedSource] = useState(null);
  return (
    <View
      style={[
        styles.frame,
        size ? { width: size, height: size } : { width: '100%', aspectRatio },
        { borderRadius: RADIUS[radius], backgroundColor: getPastel(seed ?? fallback ?? 'violet') },
        style,
      ]}
    >
      {source && source !== failedSource ? (
        <Image
          source={source}
          recyclingKey={source}
          accessibilityLabel={label ?? ''}
          accessible={Boolean(label)}
          cachePolicy="memory-disk"
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      ) : (
        <Illustration name={fallback} size="64%" />
      )}
      {children ? <View style={styles.overlay}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, right: SPACE.sm, gap: SPACE.xs },
});
