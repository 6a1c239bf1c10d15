import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListingImport } from '../../hooks/useListingImport';
import Header from '../ui/Header';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import PreviewStep from './PreviewStep';
import ResultStep from './ResultStep';
import SourceStep from './SourceStep';

export default function ImportScreen() {
  const { t } = useTranslation();
  const listingImport = useListingImport();
  // Kept here, so that pasted rows can be corrected after their preview.
  const [pastedText, setPastedText] = useState('');
  const { request, result, loadPreview, reset } = listingImport;
  useDiscardGuard(!result && Boolean(request || pastedText));

  function startAnotherImport() {
    if (result.problems.length === 0) setPastedText('');
    reset();
  }

  const header = <Header title={t('listingImport.title')} fallbackHref="/seller/listings" />;
  if (result) return <ResultStep header={header} result={result} onRestart={startAnotherImport} />;
  if (request) return <PreviewStep header={header} listingImport={listingImport} />;
  return (
    <SourceStep
      header={header}
      pastedText={pastedText}
      onChangePastedText={setPastedText}
      onChooseFile={loadPreview}
    />
  );
}
