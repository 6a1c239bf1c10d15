import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';

export default function MessageBuyerButton({ parcelId }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="small"
      icon="chatbubble-outline"
      label={t('chat.messageBuyer')}
      onPress={() => router.push(`/chat/new?parcelId=${parcelId}`)}
    />
  );
}
