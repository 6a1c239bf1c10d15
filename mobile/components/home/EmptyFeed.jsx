import { useTranslation } from 'react-i18next';

import InterestChips from '../interests/InterestChips';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Illustration from '../ui/Illustration';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import Text from '../ui/Text';

/** Shown in place of the recommended products while the `feed` query has none. */
export default function EmptyFeed({ feed, categories }) {
  const { t } = useTranslation();
  if (feed.isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={184} radius="card" />
      </SkeletonGroup>
    );
  }
  if (feed.isError) {
    return (
      <Notice
        tone="danger"
        message={t('home.feedFailed')}
        actionLabel={t('common.retry')}
        onAction={() => feed.refetch()}
      />
    );
  }

  const hasInterests = feed.firstPage?.categories.length > 0;
  return (
    <Card gap="md">
      <Row gap="md">
        <Illustration name="star" size={40} />
        <Column flex>
          <Text variant="bodyStrong">{t('home.emptyFeed.title')}</Text>
          <Text variant="caption" color="secondary">
            {hasInterests ? t('home.emptyFeed.addHint') : t('home.emptyFeed.chooseHint')}
          </Text>
        </Column>
      </Row>
      <InterestChips categories={categories.filter(({ parentId }) => parentId === null)} />
    </Card>
  );
}
