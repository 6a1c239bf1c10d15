import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import { showToast } from './showToast';

/** `name` tells screen readers what `value` is, for example "Account number". */
export default function CopyButton({ value, name, ...props }) {
  const { t } = useTranslation();
  const label = t('ui.copy.action');

  async function copyValue() {
    const isCopied = await setStringAsync(String(value));
    if (isCopied) showToast(t('ui.copy.success'));
    else showToast(t('ui.copy.error'), { tone: 'danger' });
  }

  return (
    <Button
      variant="link"
      label={label}
      {...(name && { 'aria-label': `${label}: ${name}` })}
      onPress={copyValue}
      {...props}
    />
  );
}
