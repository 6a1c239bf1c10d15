import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import { PASTED_FILE_NAME } from '../../lib/listingImport';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import ListSkeleton from '../ui/ListSkeleton';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import ChangeLists from './ChangeLists';
import ImportCounts from './ImportCounts';
import ImportFooter from './ImportFooter';
import ImportOptions from './ImportOptions';
import ImportNotices from './ImportNotices';
import ProblemList from './ProblemList';

// Any other refusal is about the file, and would only be repeated.
const TRANSIENT_REASONS = ['offline', 'timeout', 'unknown', 'busy', 'rateLimited'];

export default function PreviewStep({ header, listingImport }) {
  const { t } = useTranslation();
  const { request, layout, preview, previewError, isBusy, loadPreview, reset } = listingImport;
  const changeOptions = (options) => loadPreview({ ...request, ...options });
  const headerRowKey = layout?.headerRow ? 'listingImport.headerRow' : 'listingImport.noHeaderRow';

  return (
    <Screen
      width="form"
      header={header}
      footer={preview && <ImportFooter listingImport={listingImport} />}
    >
      <OfflineNotice />
      <Card>
        <ListItem
          icon="document-text-outline"
          tone="success"
          title={
            request.fileName === PASTED_FILE_NAME ? t('listingImport.pastedRows') : request.fileName
          }
          subtitle={layout && t(headerRowKey, { row: layout.headerRow })}
          action={!isBusy && <Button variant="link" label={t('common.change')} onPress={reset} />}
        />
      </Card>
      {previewError && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(previewError)}
          actionLabel={TRANSIENT_REASONS.includes(previewError.reason) && t('common.retry')}
          onAction={() => loadPreview(request)}
        />
      )}
      {layout && !previewError && <ImportCounts report={preview} />}
      {layout && (
        <ImportOptions
          request={request}
          layout={layout}
          disabled={isBusy}
          onChange={changeOptions}
        />
      )}
      {preview && (
        <>
          <ImportNotices report={preview} />
          <ProblemList report={preview} />
          <ChangeLists report={preview} />
        </>
      )}
      {!preview && !previewError && <ListSkeleton rowCount={3} />}
    </Screen>
  );
}
