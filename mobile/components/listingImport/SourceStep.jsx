import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@fyeka/domain/listingImport';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareImportTemplate } from '../../hooks/useSellerExports';
import { reportError } from '../../lib/errors';
import { createPastedFile, pickSpreadsheet } from '../../lib/listingImport';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Field from '../ui/form/Field';
import Input from '../ui/form/Input';
import Illustration from '../ui/Illustration';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';

export default function SourceStep({ header, pastedText, onChangePastedText, onChooseFile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const template = useShareImportTemplate();

  async function chooseFile(getFile) {
    try {
      const file = await getFile();
      if (file) onChooseFile(file);
    } catch (error) {
      reportError(error);
    }
  }

  const footer = pastedText.trim() !== '' && (
    <Button
      label={t('listingImport.source.previewPasted')}
      disabled={!isOnline}
      onPress={() => chooseFile(() => createPastedFile(pastedText))}
    />
  );

  return (
    <Screen width="form" header={header} footer={footer}>
      <OfflineNotice />
      <Card gap="md">
        <Row gap="md">
          <Illustration name="document" />
          <Column flex gap="xxs">
            <Text variant="heading">{t('listingImport.source.title')}</Text>
            <Text color="secondary">
              {t('listingImport.source.limits', {
                maxRows: MAX_IMPORT_ROWS,
                maxMegabytes: MAX_IMPORT_MEGABYTES,
              })}
            </Text>
          </Column>
        </Row>
        <Button
          icon="document-attach-outline"
          label={t('listingImport.source.choose')}
          disabled={!isOnline}
          onPress={() => chooseFile(pickSpreadsheet)}
        />
        <Text variant="caption" color="secondary" align="center">
          {t('listingImport.source.previewFirst')}
        </Text>
      </Card>
      <Card>
        <Field label={t('listingImport.source.paste')} hint={t('listingImport.source.pasteHint')}>
          <Input
            multiline
            label={t('listingImport.source.paste')}
            value={pastedText}
            onChangeText={onChangePastedText}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Field>
      </Card>
      <Card>
        <Text variant="bodyStrong">{t('listingImport.source.guideTitle')}</Text>
        <Text color="secondary">{t('listingImport.source.guide')}</Text>
        <Button
          variant="secondary"
          size="small"
          icon="download-outline"
          label={t('listingImport.source.template')}
          disabled={!isOnline}
          loading={template.isPending}
          onPress={() => template.run()}
        />
      </Card>
    </Screen>
  );
}
