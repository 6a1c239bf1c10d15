import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStopSlashRule } from '../../hooks/useSlashRules';
import ProductPicture from '../shop/ProductPicture';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import { confirmAction } from '../ui/confirmAction';
import Pill from '../ui/Pill';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

const STATUS_TONES = { open: 'success', stopped: 'neutral', quotaUsed: 'neutral' };

/** `rule` is an item of `listSlashRules`. */
export default function SlashRuleCard({ rule }) {
  const { t } = useTranslation();
  const stopRule = useStopSlashRule();
  const isStopped = rule.status === 'stopped';
  const tone = STATUS_TONES[rule.status] ?? 'waiting';

  async function confirmStop() {
    const isConfirmed = await confirmAction({
      title: t('slashRules.stopTitle'),
      message: t('slashRules.stopMessage'),
      confirmLabel: t('slashRules.stopConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) stopRule.run({ productId: rule.id });
  }

  return (
    <Card edge={tone}>
      <Row gap="md">
        <ProductPicture image={rule.image} categoryId={rule.categoryId} size={56} />
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {rule.title}
          </Text>
          <Text>{t('slashRules.priceRange', { replace: rule })}</Text>
          <Text variant="caption" color="secondary">
            {t('slash.offer.friends', { count: rule.helpersNeeded })}
          </Text>
        </Column>
      </Row>
      <ProgressBar color="slash" value={rule.quotaUsed} max={rule.quota} />
      <Row wrap justify="space-between">
        <Text variant="caption" color="secondary">
          {t('slashRules.quotaUsage', { replace: rule })}
        </Text>
        <Pill tone={tone} label={t(`slashRules.status.${rule.status}`)} />
      </Row>
      <Row>
        <Button
          flex
          variant="secondary"
          size="small"
          label={isStopped ? t('slashRules.restart') : t('common.edit')}
          onPress={() => router.push(`/admin/deal/slash-rule?productId=${rule.id}`)}
        />
        {!isStopped && (
          <Button
            flex
            variant="danger"
            size="small"
            label={t('slashRules.stop')}
            loading={stopRule.isPending}
            onPress={confirmStop}
          />
        )}
      </Row>
    </Card>
  );
}
