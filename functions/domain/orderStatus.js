const PARCEL_TRANSITIONS = {
  placed: ['confirmed', 'cancelled'],
  confirmed: ['shipped', 'cancelled'],
  // A shipped parcel is cancelled only as lost or refused.
  shipped: ['delivered', 'cancelled'],
  delivered: ['returned'],
  cancelled: [],
  returned: [],
};

const STATUS_PRECEDENCE = ['placed', 'confirmed', 'shipped', 'delivered', 'returned', 'cancelled'];

export const AWAITING_DELIVERY_STATUSES = ['confirmed', 'shipped'];
export const UNDELIVERED_STATUSES = ['placed', ...AWAITING_DELIVERY_STATUSES];

export function canTransitionParcel(parcel, nextStatus) {
  return PARCEL_TRANSITIONS[parcel.status].includes(nextStatus);
}

/** Returns the status of the least advanced parcel that is still live. */
export function getOrderStatus(parcels) {
  return STATUS_PRECEDENCE.find((status) => parcels.some((parcel) => parcel.status === status));
}

export function isUnshipped(parcel) {
  return parcel.status === 'placed' || parcel.status === 'confirmed';
}

/** The buyer can cancel an order until one of its parcels ships. */
export function canCancelOrder(parcels) {
  const liveParcels = parcels.filter((parcel) => parcel.status !== 'cancelled');
  return liveParcels.length > 0 && liveParcels.every(isUnshipped);
}

/** The reasons that a seller or operator can give for cancelling a parcel. */
export const UNSHIPPED_CANCEL_REASONS = ['outOfStock', 'cannotDeliver', 'buyerRequest', 'other'];
export const SHIPPED_CANCEL_REASONS = ['lost', 'refused'];

export function getCancelReasons(parcel) {
  if (isUnshipped(parcel)) return UNSHIPPED_CANCEL_REASONS;
  return parcel.status === 'shipped' ? SHIPPED_CANCEL_REASONS : [];
}
