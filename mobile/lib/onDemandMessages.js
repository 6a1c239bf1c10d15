// Importing this module adds the text of locales/<language>/onDemand/.
import { i18n, LANGUAGES } from './i18n';
import { loadMessages } from './locales';

const localeContext = require.context('../locales', true, /\/onDemand\/\w+\.json$/);

for (const language of LANGUAGES) {
  const isDeepMerge = true;
  i18n.addResourceBundle(
    language,
    'translation',
    loadMessages(localeContext, language),
    isDeepMerge,
  );
}
