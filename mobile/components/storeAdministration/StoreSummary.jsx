import { useTranslation } from 'react-i18next';

import { resolveMediaUrl } from '../../lib/mediaUrls';
import Avatar from '../ui/Avatar';
import Column from '../ui/Column';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

const STATUS_TONES = {
  pending: 'waiting',
  active: 'success',
  suspended: 'danger',
  declined: 'neutral',
};

export default function StoreSummary({ store }) {
  const { t } = useTranslation();
  const { name, logo, region, status, isOfficial, createdAt } = store;
  return (
    <Row gap="md">
      <Avatar name={name} source={resolveMediaUrl(logo)} size={56} />
      <Column flex gap="xs">
        <Text variant="largeStrong">{name}</Text>
        <Text variant="caption" color="secondary">
          {status === 'pending' ? t('storeSummary.application', { region, createdAt }) : region}
        </Text>
        <Row wrap gap="xs">
          <Pill tone={STATUS_TONES[status]} label={t(`storeSummary.status.${status}`)} />
          {isOfficial && (
            <Pill tone="brand" icon="shield-checkmark" label={t('storeSummary.official')} />
          )}
        </Row>
      </Column>
    </Row>
  );
}
