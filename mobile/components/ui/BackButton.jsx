import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

/** Goes to `fallbackHref` when there is no history, as after a cold start from a deep link. */
export default function BackButton({ fallbackHref = '/', variant, onPress }) {
  const { t } = useTranslation();
  const router = useRouter();

  function navigateBack() {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }

  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      variant={variant}
      onPress={onPress ?? navigateBack}
    />
  );
}
