const EMPTY_BANK_ACCOUNT = { bankName: '', accountName: '', accountNumber: '' };
const OPTIONAL_TEXT_NAMES = ['supportPhone', 'supportEmail', 'termsUrl', 'privacyUrl'];

function mapOptionalTexts(getValue) {
  return Object.fromEntries(OPTIONAL_TEXT_NAMES.map((name) => [name, getValue(name)]));
}

export function toFormValues(settings) {
  return {
    ...settings,
    ...mapOptionalTexts((name) => settings[name] ?? ''),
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
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(settings[name]);
  return Object.fromEntries(Object.entries(editedSettings).filter(isChanged));
}
