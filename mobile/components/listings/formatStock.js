import { t } from 'i18next';

/** Formats the stock of a product or variant, with the units that orders and slashes hold. */
export function formatStock({ stock, reserved }) {
  return t(reserved > 0 ? 'listings.stock.countWithHeld' : 'listings.stock.count', {
    stock,
    reserved,
  });
}
