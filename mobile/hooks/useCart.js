import { reportError } from '../lib/errors';
import { addCartLines, setCartLineQty, setVoucherCode, useCartStore } from '../store/cartStore';

/** Adds `[{ productId, variantId?, slashId?, qty }]`. A full cart shows an error and gives false. */
function addLines(lines) {
  const problem = addCartLines(lines);
  if (problem) reportError(problem);
  return !problem;
}

const CART_ACTIONS = { addLines, setLineQty: setCartLineQty, applyVoucherCode: setVoucherCode };

export function useCartActions() {
  return CART_ACTIONS;
}

export function useCartLines() {
  return useCartStore((state) => state.lines);
}

export function useCartLineCount() {
  return useCartStore((state) => state.lines.length);
}
