// Sorts after every character of a code, which makes a range query a prefix match.
const PREFIX_RANGE_END = '\uF8FF';

/** Returns the `where` filters that match documents whose `field` starts with `prefix`. */
export function getPrefixFilters(field, prefix) {
  return [
    [field, '>=', prefix],
    [field, '<', prefix + PREFIX_RANGE_END],
  ];
}
