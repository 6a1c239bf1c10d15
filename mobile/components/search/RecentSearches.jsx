import { useTranslation } from 'react-i18next';

import { clearRecentSearches, useHistoryStore } from '../../store/historyStore';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import Divider from '../ui/Divider';
import SectionHeader from '../ui/SectionHeader';

export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const recentSearches = useHistoryStore((state) => state.recentSearches);
  if (recentSearches.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        actionLabel={t('search.clearHistory')}
        onAction={clearRecentSearches}
      />
      <ChipRow wrap>
        {recentSearches.map((text) => (
          <Chip key={text} icon="time-outline" label={text} onPress={() => onSelect(text)} />
        ))}
      </ChipRow>
      <Divider />
    </>
  );
}
