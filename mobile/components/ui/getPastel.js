import { PASTELS } from '../../constants/theme';

const PASTEL_COLORS = Object.values(PASTELS);

/** Returns the pastel named `seed`, or else a stable pastel for that string. */
export function getPastel(seed) {
  if (Object.hasOwn(PASTELS, seed)) return PASTELS[seed];
  const checksum = [...seed].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return PASTEL_COLORS[checksum % PASTEL_COLORS.length];
}
