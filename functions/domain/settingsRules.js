import { COMMISSION_PERCENT } from './commission.js';
import { parseContact } from './contact.js';
import { MAX_NAME_LENGTH } from './limits.js';
import { parsePhone } from './phone.js';
import { REGIONS } from './regions.js';
import { normalizeCode, sanitizeInput } from './text.js';
import { findParseProblem, findRangeProblem, findTextProblem } from './validation.js';

export const MAX_SETTING_TEXT_LENGTH = 500;

const DELIVERY_FEE_RANGE = { min: 0, max: 1_000_000 };
const MAX_PLATFORM_FEE_PERCENT = 50;
const HTTPS_URL = /^https:\/\/([a-z0-9-]+\.)+[a-z0-9-]{2,}(:\d{1,5})?([/?#]\S*)?$/i;
const BANK_ACCOUNT_NUMBER = /^[A-Z0-9]{6,34}$/;

/** The minimums of the sign-in limits prevent a value that would lock the operator out. */
export const LIMIT_RANGES = {
  paymentTimeoutMinutes: { min: 5, max: 1440 },
  maxUnpaidOrders: { min: 1, max: 100 },
  maxOpenCashOrders: { min: 1, max: 100 },
  maxStoreDebt: { min: 0, max: 100_000_000 },
  maxCutsPerDay: { min: 1, max: 1000 },
  minHelperAgeMinutes: { min: 0, max: 43_200 },
  maxCodesPerContactPerDay: { min: 3, max: 100 },
  maxCodesPerIpPerHour: { min: 10, max: 100_000 },
  maxSmsPerDay: { min: 100, max: 1_000_000 },
};

function parseEmail(input) {
  const contact = parseContact(input);
  return contact.kind === 'email' ? contact : { reason: 'emailInvalid' };
}

function parseHttpsUrl(input) {
  const url = sanitizeInput(input);
  if (!HTTPS_URL.test(url)) return { reason: 'httpsUrlRequired' };
  // Android matches a URL scheme case-sensitively.
  return { value: url.replace(/^https/i, 'https') };
}

function parseAccountNumber(input) {
  const value = normalizeCode(input);
  return BANK_ACCOUNT_NUMBER.test(value) ? { value } : { reason: 'accountNumberInvalid' };
}

// The optional text settings. Null clears one.
const TEXT_PARSERS = {
  supportPhone: parsePhone,
  supportEmail: parseEmail,
  termsUrl: parseHttpsUrl,
  privacyUrl: parseHttpsUrl,
};

function findOptionalTextProblem(field, text) {
  if (text === null) return null;
  return (
    findTextProblem(field, text, { maxLength: MAX_SETTING_TEXT_LENGTH }) ??
    findParseProblem(field, TEXT_PARSERS[field](text))
  );
}

// At or below the commission, a seller and an earner could profit from fraudulent orders.
function findPlatformFeeProblem(field, percent) {
  if (percent <= COMMISSION_PERCENT) {
    return { reason: 'feeNotAboveCommission', field, commissionPercent: COMMISSION_PERCENT };
  }
  const range = { min: COMMISSION_PERCENT + 1, max: MAX_PLATFORM_FEE_PERCENT };
  return findRangeProblem(field, percent, range);
}

function findRegionFeeProblems(field, regionFees) {
  const regions = regionFees.map(({ region }) => region);
  return regionFees.flatMap(({ region, fee }, index) => {
    const regionField = `${field}.${index}.region`;
    if (!REGIONS.includes(region)) return { reason: 'required', field: regionField };
    if (regions.indexOf(region) < index) return { reason: 'regionFeeRepeated', field: regionField };
    return findRangeProblem(`${field}.${index}.fee`, fee, DELIVERY_FEE_RANGE);
  });
}

function findBankAccountProblems(field, account) {
  if (account === null) return null;
  return [
    findTextProblem(`${field}.bankName`, account.bankName, { maxLength: MAX_NAME_LENGTH }),
    findTextProblem(`${field}.accountName`, account.accountName, { maxLength: MAX_NAME_LENGTH }),
    findParseProblem(`${field}.accountNumber`, parseAccountNumber(account.accountNumber)),
  ];
}

const findDeliveryFeeProblem = (field, fee) => findRangeProblem(field, fee, DELIVERY_FEE_RANGE);

const SETTING_CHECKS = {
  sameRegionDeliveryFee: findDeliveryFeeProblem,
  otherRegionDeliveryFee: findDeliveryFeeProblem,
  regionDeliveryFees: findRegionFeeProblems,
  bankAccount: findBankAccountProblems,
  platformFeePercent: findPlatformFeeProblem,
};

function checkSetting(name, value) {
  if (name in LIMIT_RANGES) return findRangeProblem(name, value, LIMIT_RANGES[name]);
  if (name in TEXT_PARSERS) return findOptionalTextProblem(name, value);
  return SETTING_CHECKS[name](name, value);
}

/** Checks `changes`, any subset of the settings. */
export function findSettingsProblems(changes) {
  return Object.entries(changes)
    .flatMap(([name, value]) => checkSetting(name, value))
    .filter(Boolean);
}

function normalizeSetting(name, value) {
  if (value === null) return null;
  if (name in TEXT_PARSERS) return TEXT_PARSERS[name](value).value;
  if (name !== 'bankAccount') return value;
  return { ...value, accountNumber: parseAccountNumber(value.accountNumber).value };
}

/** Returns valid `changes` in their stored form. */
export function normalizeSettings(changes) {
  return Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [name, normalizeSetting(name, value)]),
  );
}
