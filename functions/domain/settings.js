/** Values of the `settings/shop` document until the operator changes them. */
export const DEFAULT_SETTINGS = {
  sameRegionDeliveryFee: 3000,
  otherRegionDeliveryFee: 8000,
  // [{ region, fee }]; overrides both fees for that destination region.
  regionDeliveryFees: [],
  // { bankName, accountName, accountNumber }; null disables bank transfers.
  bankAccount: null,
  platformFeePercent: 5,
  supportPhone: null,
  supportEmail: null,
  termsUrl: null,
  privacyUrl: null,
  maxCodesPerContactPerDay: 10,
  maxCodesPerIpPerHour: 300,
  maxSmsPerDay: 5000,
  paymentTimeoutMinutes: 30,
  maxUnpaidOrders: 5,
  maxOpenCashOrders: 10,
  maxCutsPerDay: 10,
  minHelperAgeMinutes: 0,
  maxStoreDebt: 200_000,
};
