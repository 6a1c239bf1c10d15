// Hermes has no Intl.PluralRules, which i18next needs to select `_one` and `_other` keys.
import 'intl-pluralrules';
