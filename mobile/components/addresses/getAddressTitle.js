export function getAddressTitle({ label, district }) {
  return label || district;
}
