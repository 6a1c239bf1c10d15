import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import ReportButton from '../reports/ReportButton';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import Stars from '../ui/Stars';
import Text from '../ui/Text';

/** Props other than `review` are those of Card. */
export default function ReviewCard({ review, ...props }) {
  const { t } = useTranslation();
  const { id, profileId, firstName, stars, text, createdAt } = review;
  const name = firstName || t('product.anonymousReviewer');
  return (
    <Card gap="xs" {...props}>
      <ListItem
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDate(createdAt)}
        action={
          <ReportButton
            key={id}
            iconOnly
            kind="review"
            targetId={id}
            authorId={profileId}
            excerpt={text}
          />
        }
      />
      <Stars value={stars} />
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
}
