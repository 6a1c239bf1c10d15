import { formatCode } from '@fyeka/domain/text';
import { useTranslation } from 'react-i18next';

import { useCancelSlash } from '../../hooks/useSlash';
import Button from '../ui/Button';
import Column from '../ui/Column';
import { confirmAction } from '../ui/confirmAction';
import CopyButton from '../ui/CopyButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The code to share while `isActive`, and the way to give the campaign up. */
export default function OwnerActions({ campaign, isActive }) {
  const { t } = useTranslation();
  const cancelSlash = useCancelSlash();
  const code = formatCode(campaign.code);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('slash.giveUp.title'),
      message: t('slash.giveUp.message'),
      confirmLabel: t('slash.giveUp.confirm'),
      cancelLabel: t('slash.giveUp.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelSlash.run({ campaignId: campaign.id });
  }

  return (
    <Column>
      {isActive && (
        <Row>
          <Row flex wrap gap="xs">
            <Text color="secondary">{t('slash.shareCode')}</Text>
            <Text variant="largeStrong" selectable>
              {code}
            </Text>
          </Row>
          <CopyButton value={code} name={t('slash.code.label')} />
        </Row>
      )}
      <Button
        variant="link"
        label={t('slash.giveUp.action')}
        loading={cancelSlash.isPending}
        onPress={confirmCancellation}
      />
    </Column>
  );
}
