import { useTranslation } from 'react-i18next';

import { useShareAccountData } from '../../hooks/useAccountData';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

export default function ExportCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dataExport = useShareAccountData();
  return (
    <Card gap="md">
      <Text variant="heading">{t('accountData.export.title')}</Text>
      <Text color="secondary">{t('accountData.export.message')}</Text>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('accountData.export.action')}
        loading={dataExport.isPending}
        disabled={!isOnline}
        onPress={() => dataExport.run()}
      />
    </Card>
  );
}
