import { findSettingsProblems } from '@fyeka/domain/settingsRules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentSettings, useSaveSettings } from '../../hooks/useOperator';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Header from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { SETTING_SECTIONS } from './settingSections';
import { getSettingChanges, toFormValues } from './settingsFormValues';

const FALLBACK_HREF = '/admin/settings';

function SectionForm({ header, section, settings }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [initialSettings] = useState(settings);
  const form = useActionForm({
    defaultValues: toFormValues(initialSettings),
    toInput: (values) => getSettingChanges(initialSettings, values),
    check: findSettingsProblems,
    action: useSaveSettings(),
    onSuccess: () => {
      disableGuard();
      showToast(t('shopSettings.saved'));
      navigateBack(FALLBACK_HREF);
    },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      width="form"
      header={header}
      footer={<Button label={t('common.save')} disabled={!isOnline} onPress={form.submit} />}
    >
      <OfflineNotice />
      <Text color="secondary">{t(`shopSettings.sections.${section.id}.description`)}</Text>
      <section.Fields control={form.control} />
    </Screen>
  );
}

export default function SettingSectionScreen() {
  const { t } = useTranslation();
  const { section: sectionId } = useLocalSearchParams();
  const query = useCurrentSettings();
  const section = SETTING_SECTIONS.find(({ id }) => id === sectionId);
  if (!section) return <Redirect href={FALLBACK_HREF} />;

  const header = (
    <Header title={t(`shopSettings.sections.${section.id}.title`)} fallbackHref={FALLBACK_HREF} />
  );
  if (query.data) return <SectionForm header={header} section={section} settings={query.data} />;
  return (
    <Screen width="form" header={header}>
      <QueryView query={query} />
    </Screen>
  );
}
