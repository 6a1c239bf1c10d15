import {
  findDateRangeProblem,
  findEntryCountProblem,
  MAX_LEDGER_EXPORT_DAYS,
  MAX_LEDGER_EXPORT_ENTRIES,
} from '@fyeka/domain/ledgerExport';
import { getLocalDate } from '@fyeka/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLedgerEntryCount, useShareLedger } from '../../hooks/useOperator';
import { getServerTime } from '../../lib/clock';
import { getErrorMessage } from '../../lib/errors';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import DateField from '../ui/form/DateField';
import Header from '../ui/Header';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import { getDateRangePresets } from './dateRangePresets';

function EntryCountNotice({ dateRange }) {
  const { t } = useTranslation();
  const { data: entryCount } = useLedgerEntryCount(dateRange);
  if (entryCount === undefined) return null;

  const problem = findEntryCountProblem(entryCount);
  if (problem)
    return <Notice tone="danger" icon="warning-outline" message={getErrorMessage(problem)} />;
  const message =
    entryCount > 0
      ? t('ledgerExport.entryCount', { count: entryCount })
      : t('ledgerExport.noEntries');
  return <Notice icon="book-outline" message={message} />;
}

export default function LedgerScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = getLocalDate(getServerTime());
  const presets = getDateRangePresets(today);
  const form = useActionForm({
    defaultValues: presets.thisMonth,
    check: findDateRangeProblem,
    action: useShareLedger(),
  });
  const { fromDate, toDate } = useWatch({ control: form.control });

  return (
    <Screen
      width="form"
      header={
        <Header title={t('shopSettings.tools.ledger.title')} fallbackHref="/admin/settings" />
      }
      footer={
        <Button
          icon="download-outline"
          label={t('ledgerExport.action')}
          disabled={!isOnline}
          onPress={form.submit}
        />
      }
    >
      <OfflineNotice />
      <Text color="secondary">{t('ledgerExport.description')}</Text>
      <ChipRow wrap>
        {Object.entries(presets).map(([name, preset]) => (
          <Chip
            key={name}
            role="radio"
            label={t(`ledgerExport.presets.${name}`)}
            selected={preset.fromDate === fromDate && preset.toDate === toDate}
            onPress={() => form.reset(preset)}
          />
        ))}
      </ChipRow>
      <Card gap="md">
        <DateField
          control={form.control}
          name="fromDate"
          label={t('ledgerExport.fromDate')}
          max={today}
        />
        <DateField
          control={form.control}
          name="toDate"
          label={t('ledgerExport.toDate')}
          hint={t('ledgerExport.limits', {
            maxDays: MAX_LEDGER_EXPORT_DAYS,
            maxEntries: MAX_LEDGER_EXPORT_ENTRIES,
          })}
          max={today}
        />
      </Card>
      <EntryCountNotice dateRange={{ fromDate, toDate }} />
    </Screen>
  );
}
