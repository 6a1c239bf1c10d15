import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import ImportCounts from './ImportCounts';
import ImportNotices from './ImportNotices';
import ProblemList from './ProblemList';

export default function ResultStep({ header, result, onRestart }) {
  const { t } = useTranslation();
  const hasProblems = result.problems.length > 0;
  const footer = (
    <>
      <Button
        label={t('listingImport.result.viewListings')}
        onPress={() => router.dismissTo('/seller/listings')}
      />
      <Button variant="link" label={t('listingImport.result.restart')} onPress={onRestart} />
    </>
  );
  return (
    <Screen width="form" header={header} footer={footer}>
      <Notice
        tone="success"
        icon="checkmark-circle"
        title={t('listingImport.result.title', { count: result.created + result.updated })}
        message={t(hasProblems ? 'listingImport.result.fixRows' : 'listingImport.result.addPhotos')}
      />
      <ImportCounts report={result} />
      <ImportNotices report={result} />
      <ProblemList report={result} />
    </Screen>
  );
}
