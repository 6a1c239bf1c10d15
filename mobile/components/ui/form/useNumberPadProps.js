import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** TextInput props that add a Done key to iOS number pads, which have no return key. */
export function useNumberPadProps() {
  const { t } = useTranslation();
  return Platform.select({ ios: { inputAccessoryViewButtonLabel: t('common.done') } });
}
