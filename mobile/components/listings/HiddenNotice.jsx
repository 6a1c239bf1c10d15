import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Notice from '../ui/Notice';

export default function HiddenNotice({ hiddenBy, reason }) {
  const { t } = useTranslation();
  if (hiddenBy === 'seller') {
    return (
      <Notice tone="neutral" icon="eye-off-outline" message={t('listings.hiddenNotice.seller')} />
    );
  }
  return (
    <Notice
      tone="danger"
      message={t('listings.hiddenNotice.operator', { reason })}
      actionLabel={t('profile.links.help')}
      onAction={() => router.push('/help')}
    />
  );
}
