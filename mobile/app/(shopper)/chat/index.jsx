import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import ThreadsScreen from '../../../components/chat/ThreadsScreen';

export default function ThreadsRoute() {
  const { t } = useTranslation();
  return (
    <RequireAccount title={t('chat.title')}>
      <ThreadsScreen />
    </RequireAccount>
  );
}
