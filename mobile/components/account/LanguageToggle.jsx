import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../lib/i18n';
import { chooseLanguage } from '../../store/languageStore';
import Chip from '../ui/Chip';

export default function LanguageToggle() {
  const { i18n } = useTranslation();
  const otherLanguage = i18n.language === 'sw' ? 'en' : 'sw';
  return (
    <Chip
      icon="language-outline"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => chooseLanguage(otherLanguage)}
    />
  );
}
