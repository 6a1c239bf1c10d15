/** Returns the fee for one parcel from `storeRegion` to `destinationRegion`. */
export function getDeliveryFee(settings, storeRegion, destinationRegion) {
  const override = settings.regionDeliveryFees.find(({ region }) => region === destinationRegion);
  if (override) return override.fee;
  return storeRegion === destinationRegion
    ? settings.sameRegionDeliveryFee
    : settings.otherRegionDeliveryFee;
}
