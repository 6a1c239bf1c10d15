export function getAddressTitle({ label, district }) {
  return label || district;
}

export function formatAddress({ street, district, region }) {
  return [street, district, region].join(', ');
}
