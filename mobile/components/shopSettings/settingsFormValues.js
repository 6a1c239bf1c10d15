import { formatPhone } from '@fyeka/domain/phone';

const EMPTY_BANK_ACCOUNT = { bankName: '', accountName: '', accountNumber: '' };
const OPTIONAL_TEXT_NAMES = ['supportPhone', 'supportEmail', 'termsUrl', 'privacyUrl'];

function mapOptionalTexts(getValue) {
  return Object.fromEntries(OPTIONAL_TEXT_NAMES.map((name) => [name, getValue(name)]));
}

function formatOptionalText(settings, name) {
  const value = settings[name];
  return value && name === 'supportPhone' ? formatPhone(value) : value;
}

export function toFormValues(settings) {
  return {
    ...settings,
    ...mapOptionalTexts((name) => formatOptionalText(settings, name) ?? ''),
    hasBankAccount: settings.bankAccount !== null,
    bankAccount: settings.bankAccount ?? EMPTY_BANK_ACCOUNT,
  };
}

/** Returns only the edited settings, so that a save does not undo another operator's change. */
export function getSettingChanges(settings, { hasBankAccount, ...values }) {
  const editedSettings = {
    ...values,
    ...mapOptionalTexts((name) => values[name].trim() || null),
    bankAccount: hasBankAccount ? values.bankAccount : null,
  };
  const shownSettings = {
    ...settings,
    ...mapOptionalTexts((name) => formatOptionalText(settings, name)),
  };
  const isChanged = ([name, value]) =>
    JSON.stringify(value) !== JSON.stringify(shownSettings[name]);
  return Object.fromEntries(Object.entries(editedSettings).filter(isChanged));
}
