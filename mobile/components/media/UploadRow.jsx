import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import Button from '../ui/Button';
import Column from '../ui/Column';
import IconButton from '../ui/IconButton';
import Picture from '../ui/Picture';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

// A MediaStore reports no byte counts, so progress is counted in steps.
const STEPS = ['queued', 'shrinking', 'sending'];

export default function UploadRow({ upload: { uri, status, error }, onRetry, onCancel }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Picture source={uri} fallback="camera" size={56} />
      {status === 'failed' ? (
        <Column flex align="flex-start">
          <Text role="alert" variant="caption" color="danger">
            {getErrorMessage(error)}
          </Text>
          <Button variant="link" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </Column>
      ) : (
        <Column flex gap="xs">
          <Text color="secondary">{t(`photos.status.${status}`)}</Text>
          <ProgressBar
            value={STEPS.indexOf(status)}
            max={STEPS.length}
            label={t(`photos.status.${status}`)}
          />
        </Column>
      )}
      <IconButton icon="close" color="secondary" label={t('photos.remove')} onPress={onCancel} />
    </Row>
  );
}
