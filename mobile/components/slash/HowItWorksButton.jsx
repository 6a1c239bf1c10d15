import { MAX_ACTIVE_CAMPAIGNS } from '@fyeka/domain/slash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListItem from '../ui/ListItem';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

const STEP_ICONS = {
  start: 'pricetag-outline',
  invite: 'share-social-outline',
  cut: 'cut-outline',
  buy: 'bag-check-outline',
};

/** A help button that opens the rules of the game in a sheet. `variant` is that of IconButton. */
export default function HowItWorksButton({ variant }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('slash.help.title');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton icon="help" label={title} variant={variant} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListItem
            key={step}
            icon={icon}
            tone="slash"
            title={t(`slash.help.${step}.title`)}
            subtitle={t(`slash.help.${step}.message`)}
          />
        ))}
        <Text variant="caption" color="secondary">
          {t('slash.help.limits', { limit: MAX_ACTIVE_CAMPAIGNS })}
        </Text>
      </Sheet>
    </>
  );
}
