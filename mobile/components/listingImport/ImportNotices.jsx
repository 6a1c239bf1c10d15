import { useTranslation } from 'react-i18next';

import Notice from '../ui/Notice';

/** Names what the import leaves out of the file. */
export default function ImportNotices({ report: { layout, created, keptStockCount } }) {
  const { t } = useTranslation();
  const { columns, ignoredColumns, ignoredSheets } = layout;
  const messages = [
    ignoredSheets.length > 0 &&
      t('listingImport.notices.ignoredSheets', { names: ignoredSheets.join(', ') }),
    ignoredColumns.length > 0 &&
      t('listingImport.notices.ignoredColumns', { names: ignoredColumns.join(', ') }),
    created > 0 && !columns.stock && t('listingImport.notices.noStockColumn'),
    keptStockCount > 0 && t('listingImport.notices.keptStock', { count: keptStockCount }),
  ];
  return messages
    .filter(Boolean)
    .map((message) => (
      <Notice key={message} tone="waiting" icon="information-circle-outline" message={message} />
    ));
}
