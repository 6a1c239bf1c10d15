import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Row from '../ui/Row';
import { showToast } from '../ui/showToast';

/** The actions under a selected `message`. `onDone` is called after either of them. */
export default function MessageActions({ message, onReport, onDone }) {
  const { t } = useTranslation();

  async function copyText() {
    await setStringAsync(message.text);
    showToast(t('chat.copied'));
    onDone();
  }

  function reportMessage() {
    onReport();
    onDone();
  }

  return (
    <Row gap="lg">
      <Button variant="link" icon="copy-outline" label={t('chat.copy')} onPress={copyText} />
      {onReport && (
        <Button
          variant="link"
          icon="flag-outline"
          label={t('chat.report')}
          onPress={reportMessage}
        />
      )}
    </Row>
  );
}
