import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { getPastel } from './getPastel';
import Text from './Text';

const LARGE_SIZE = 56;

function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean).slice(0, 2);
  return words.map(([initial]) => initial.toUpperCase()).join('');
}

export default function Avatar({ name, source, size = 40 }) {
  const [failedSource, setFailedSource] = useState(null);
  const displayName = name ?? '';
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getPastel(displayName) },
      ]}
    >
      {source && source !== failedSource ? (
        <Image
          source={source}
          accessibilityLabel=""
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          variant={size >= LARGE_SIZE ? 'figure' : 'bodyStrong'}
          color="brandDark"
          allowFontScaling={false}
        >
          {getInitials(displayName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
});
