import { Image } from 'expo-image';
import { ILLUSTRATIONS } from '../../constants/illustrations';

/** Decorative. A `name` that is not a key of ILLUSTRATIONS shows the generic picture. */
export default function Illustration({ name, size = 72 }) {
  return (
    <Image
      source={ILLUSTRATIONS[name] ?? ILLUSTRATIONS.generic}
      accessibilityLabel=""
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
