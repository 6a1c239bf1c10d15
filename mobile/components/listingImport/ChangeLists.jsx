import { useTranslation } from 'react-i18next';

import { useCategories } from '../../hooks/useCategories';
import { describeCreation, describeUpdate } from './changeText';
import ReportSection from './ReportSection';

export default function ChangeLists({ report }) {
  const { t } = useTranslation();
  const categories = useCategories().data ?? [];
  return (
    <>
      <ReportSection
        title={t('listingImport.counts.updated')}
        items={report.updates.map((update) => describeUpdate(update, categories))}
        totalCount={report.updated}
      />
      <ReportSection
        title={t('listingImport.counts.created')}
        items={report.creations.map((listing) => describeCreation(listing, categories))}
        totalCount={report.created}
      />
    </>
  );
}
