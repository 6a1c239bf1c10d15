import { CATEGORY_PASTELS, PASTELS } from '../../constants/theme';

const PASTEL_COLORS = Object.values(PASTELS);
const NAMED_PASTELS = { ...PASTELS, ...CATEGORY_PASTELS };

/** Returns the pastel named `seed`, or else a stable pastel for that string. */
export function getPastel(seed) {
  if (Object.hasOwn(NAMED_PASTELS, seed)) return NAMED_PASTELS[seed];
  const checksum = [...seed].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return PASTEL_COLORS[checksum % PASTEL_COLORS.length];
}
