/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
