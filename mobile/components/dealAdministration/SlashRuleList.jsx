import { useTranslation } from 'react-i18next';

import { useSlashRules } from '../../hooks/useSlashRules';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SlashRuleCard from './SlashRuleCard';

/** A PagedList of every rule, for a Screen with `scroll={false}`. */
export default function SlashRuleList() {
  const { t } = useTranslation();
  const rules = useSlashRules();
  return (
    <PagedList
      query={rules}
      renderItem={({ item }) => <SlashRuleCard key={item.id} rule={item} />}
      empty={
        <EmptyState
          illustration="scissors"
          tone="slash"
          title={t('slashRules.emptyTitle')}
          message={t('slashRules.emptyMessage')}
        />
      }
    />
  );
}
