import { DEFAULT_NOTIFICATION_SETTINGS } from '@fyeka/domain/profile';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import OfflineNotice from '../app/OfflineNotice';
import Card from '../ui/Card';
import SwitchRow from '../ui/form/SwitchRow';
import Header from '../ui/Header';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';
import AlertPermissionNotice from './AlertPermissionNotice';

const TOPICS = Object.keys(DEFAULT_NOTIFICATION_SETTINGS);

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { settings, setTopicEnabled } = useNotificationSettings();

  return (
    <Screen
      width="form"
      header={<Header title={t('inbox.settings.title')} fallbackHref="/profile" />}
    >
      <OfflineNotice />
      <AlertPermissionNotice />
      <SectionHeader title={t('inbox.settings.heading')} />
      <Card gap="md">
        {TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            label={t(`inbox.settings.topics.${topic}.label`)}
            hint={t(`inbox.settings.topics.${topic}.hint`)}
            value={settings[topic]}
            disabled={!isOnline}
            onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
          />
        ))}
      </Card>
      <Text variant="caption" color="secondary">
        {t('inbox.settings.footnote')}
      </Text>
    </Screen>
  );
}
