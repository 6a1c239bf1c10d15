import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblems } from './problemText';
import ReportSection from './ReportSection';

export default function ProblemList({ report: { problems, layout } }) {
  const { t } = useTranslation();
  const items = useMemo(() => describeProblems(problems, layout.columns), [problems, layout]);
  return (
    <ReportSection title={t('listingImport.problemsTitle')} items={items} messageColor="danger" />
  );
}
