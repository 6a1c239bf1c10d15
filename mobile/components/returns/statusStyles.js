export const RETURN_STATUS_STYLES = {
  requested: { tone: 'waiting', icon: 'time-outline' },
  approved: { tone: 'transit', icon: 'cube-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  disputed: { tone: 'slash', icon: 'shield-checkmark-outline' },
  received: { tone: 'brand', icon: 'cash-outline' },
  refunded: { tone: 'success', icon: 'checkmark-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'remove-circle-outline' },
  voided: { tone: 'neutral', icon: 'remove-circle-outline' },
};
