import './polyfills';

import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { formatPhone } from '@fyeka/domain/phone';
import { getLocalTime } from '@fyeka/domain/time';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatDate, formatDateTime } from './dates';
import { loadMessages } from './locales';

/** Each language is named in itself, so that its speakers can find it from any other. */
export const LANGUAGE_NAMES = { en: 'English', sw: 'Kiswahili' };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const FALLBACK_LANGUAGE = 'en';

// The files in the onDemand subdirectories are added by onDemandMessages.js.
const localeContext = require.context('../locales', true, /^\.\/\w+\/\w+\.json$/);

/** Formats for placeholders, as in `{{total, money}}`. */
const FORMATS = {
  money: formatMoney,
  number: formatNumber,
  phone: formatPhone,
  date: formatDate,
  time: getLocalTime,
  dateTime: formatDateTime,
};

// i18next rescans a message after each substitution, so a value containing "{{amount}}" or "$t(key)"
// could be expanded. Unicode noncharacters mask those openers until the message is complete.
const BRACE_MASK = '\uFDD0';
const DOLLAR_MASK = '\uFDD1';

function maskSyntax(value) {
  return value.replaceAll('{', BRACE_MASK).replaceAll('$', DOLLAR_MASK);
}

function unmaskSyntax(message) {
  return message.replaceAll(BRACE_MASK, '{').replaceAll(DOLLAR_MASK, '$');
}

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE;
}

export const i18n = i18next;

i18n
  .use(initReactI18next)
  .use({ type: 'postProcessor', name: 'unmaskSyntax', process: unmaskSyntax })
  .init({
    lng: getDeviceLanguage(),
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        { translation: loadMessages(localeContext, language) },
      ]),
    ),
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escape: maskSyntax },
    postProcess: ['unmaskSyntax'],
  });

for (const [formatName, formatValue] of Object.entries(FORMATS)) {
  i18n.services.formatter.add(formatName, (value) => formatValue(value));
}
