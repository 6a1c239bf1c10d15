import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../lib/i18n';
import { chooseLanguage } from '../../store/languageStore';
import Column from '../ui/Column';
import ListItem from '../ui/ListItem';
import OptionCard from '../ui/OptionCard';
import Sheet from '../ui/Sheet';

export default function LanguageItem() {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(language) {
    chooseLanguage(language);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListItem
        icon="language-outline"
        title={t('profile.language')}
        value={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('profile.language')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Column role="radiogroup" aria-label={t('profile.language')} gap="sm">
          {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
            <OptionCard
              key={language}
              title={name}
              selected={language === i18n.language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
