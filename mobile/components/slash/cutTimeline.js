/** When each step of the cut animation ends, in milliseconds from its start. */
export const CUT_TIMELINE = {
  appear: 250,
  blade: 480,
  split: 700,
  count: 1400,
  hold: 1700,
  fall: 2150,
  fade: 2400,
};
