import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useImportProgress } from '../../hooks/useListingImport';
import { getErrorMessage } from '../../lib/errors';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

function ImportProgress({ requestId }) {
  const { t } = useTranslation();
  const progress = useImportProgress(requestId);
  const label = progress ? t('listingImport.progress', progress) : t('listingImport.sending');
  return (
    <>
      <Text color="secondary">{label}</Text>
      <ProgressBar value={progress?.processedCount ?? 0} max={progress?.totalCount} label={label} />
    </>
  );
}

export default function ImportFooter({ listingImport }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { preview, importError, runningRequestId, startImport } = listingImport;
  const count = preview.created + preview.updated;
  return (
    <>
      {importError && (
        <Notice
          tone="danger"
          title={getErrorMessage(importError)}
          message={t('listingImport.safeToRepeat')}
        />
      )}
      {runningRequestId && <ImportProgress requestId={runningRequestId} />}
      <Button
        label={
          count > 0 ? t('listingImport.submit', { count }) : t('listingImport.nothingToImport')
        }
        disabled={count === 0 || !isOnline}
        onPress={startImport}
      />
    </>
  );
}
