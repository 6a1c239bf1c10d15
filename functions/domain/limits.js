import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

// Fixed limits. The limits that the operator can change are in settings.js.

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const SIGN_IN_RESEND_DELAY_MS = 60 * SECOND_MS;
export const SIGN_IN_MAX_FAILURES = 5;
export const SIGN_IN_LOCK_MS = 10 * MINUTE_MS;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_REFERENCE_LENGTH = 60;

export const MAX_ORDER_LINES = 100;
export const MAX_LINE_QTY = 100_000;
export const MAX_UNIT_PRICE = 500_000_000;
export const MAX_STOCK = 10_000_000;
export const CASH_ON_DELIVERY_LIMIT = 1_000_000;
export const BANK_TRANSFER_TIMEOUT_MS = 72 * HOUR_MS;
export const PAYMENT_POLL_TIMEOUT_MS = 2 * MINUTE_MS;
export const MAX_PAYMENT_ATTEMPTS = 10;
export const MAX_CANCELLATIONS_PER_DAY = 20;
export const MAX_VOUCHER_GUESSES_PER_HOUR = 20;

export const MAX_PARCELS_PER_SHIPMENT = 100;
export const RETURN_WINDOW_DAYS = 7;
export const RETURN_WINDOW_MS = RETURN_WINDOW_DAYS * DAY_MS;
