import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

/** Shows `recommendedStores` first, then the rest of `stores`. */
export default function OfficialStores({ stores, recommendedStores }) {
  const { t } = useTranslation();
  const namesById = new Map([...recommendedStores, ...stores].map(({ id, name }) => [id, name]));
  if (namesById.size === 0) return null;
  return (
    <ChipRow>
      {Array.from(namesById, ([id, name]) => (
        <Chip
          key={id}
          icon="shield-checkmark"
          label={name}
          aria-label={t('home.officialStore', { name })}
          onPress={() => router.push(`/store/${id}`)}
        />
      ))}
    </ChipRow>
  );
}
