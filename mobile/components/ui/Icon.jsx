import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS, ICON_SIZES, TONES } from '../../constants/theme';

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
