import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RequireAccount from '../../../components/account/RequireAccount';
import ThreadScreen from '../../../components/chat/ThreadScreen';

export default function ThreadRoute() {
  const { t } = useTranslation();
  const { id, productId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('chat.title')}>
      <ThreadScreen threadId={id} productId={productId} />
    </RequireAccount>
  );
}
