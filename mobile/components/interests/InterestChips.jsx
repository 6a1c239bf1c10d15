import { getCategoryName } from '@fyeka/domain/categories';
import { useTranslation } from 'react-i18next';

import { useInterests } from '../../hooks/useInterests';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

export default function InterestChips({ categories }) {
  const { t, i18n } = useTranslation();
  const { interests, setInterest } = useInterests();
  return (
    <ChipRow wrap role="group" aria-label={t('interests.title')}>
      {categories.map((category) => {
        const isChosen = interests.includes(category.id);
        return (
          <Chip
            key={category.id}
            label={getCategoryName(category, i18n.language)}
            icon={isChosen ? 'checkmark' : undefined}
            selected={isChosen}
            onPress={() => setInterest(category.id, !isChosen)}
          />
        );
      })}
    </ChipRow>
  );
}
