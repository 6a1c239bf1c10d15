import { formatCappedCount } from '@fyeka/domain/cappedCount';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShareLink } from '../../hooks/useShareLink';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import CopyButton from '../ui/CopyButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ReferralCard({ referralCode, referralCount }) {
  const { t } = useTranslation();
  const { shareReferral, getReferralLink } = useShareLink();
  const link = getReferralLink();
  return (
    <Card gap="xs">
      <Row wrap>
        <Column style={styles.grow}>
          <Text variant="caption" color="secondary">
            {t('earn.code')}
          </Text>
          <Text selectable variant="code">
            {referralCode}
          </Text>
        </Column>
        <Button
          size="small"
          icon="share-social"
          label={t('earn.invite')}
          onPress={shareReferral}
          style={styles.grow}
        />
      </Row>
      <Row>
        <Column flex>
          <Text variant="caption" color="secondary">
            {t('earn.link')}
          </Text>
          {referralCount > 0 && (
            <Text variant="captionStrong" color="success">
              {t('earn.referralCount', {
                count: referralCount,
                total: formatCappedCount(referralCount),
              })}
            </Text>
          )}
        </Column>
        <CopyButton value={link} name={t('earn.link')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
