import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../assets/icons/glyphMap.json';
import { COLORS, ICON_SIZES, TONES } from '../../constants/theme';

// The subset of Ionicons that `npm run build-icons` finds in the source.
const Ionicons = createIconSet(
  glyphMap,
  'ionicons-subset',
  require('../../assets/icons/ionicons-subset.ttf'),
);

/** An Icon that mounts before the font has loaded renders twice, so start-up calls this. */
export function prefetchIconFont() {
  Ionicons.loadFont().catch((error) => console.warn('The icon font failed to load.', error));
}

/** Hidden from screen readers unless it has a `label`. */
export default function Icon({ name, size = 'md', color = 'text', tone, label }) {
  return (
    <Ionicons
      name={name}
      size={ICON_SIZES[size] ?? size}
      color={tone ? TONES[tone].ink : COLORS[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
