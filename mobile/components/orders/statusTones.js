export const STATUS_TONES = {
  placed: 'waiting',
  confirmed: 'brand',
  shipped: 'transit',
  delivered: 'success',
  returned: 'neutral',
  cancelled: 'danger',
};
