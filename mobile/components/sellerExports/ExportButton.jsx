import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Runs the export `action` with `input`, and offers the next file of an export that has several. */
export default function ExportButton({ label, action, input }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: file, variables: lastInput } = action;
  return (
    <>
      <Button
        icon="download-outline"
        label={label}
        disabled={!isOnline}
        loading={action.isPending}
        onPress={() => action.run(input)}
      />
      {file && (
        <Notice
          tone={file.cursor ? 'waiting' : 'success'}
          title={file.fileName}
          message={t(file.cursor ? 'sellerExports.hasNextPart' : 'sellerExports.rowCount', {
            count: file.rowCount,
          })}
          actionLabel={file.cursor && t('sellerExports.nextPart')}
          onAction={() => action.run({ ...lastInput, cursor: file.cursor })}
        />
      )}
    </>
  );
}
