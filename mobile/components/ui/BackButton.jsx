import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import { navigateBack } from './navigateBack';

export default function BackButton({ fallbackHref = '/', variant }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      variant={variant}
      onPress={() => navigateBack(fallbackHref)}
    />
  );
}
