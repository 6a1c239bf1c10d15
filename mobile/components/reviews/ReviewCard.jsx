import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import ListItem from '../ui/ListItem';
import Stars from '../ui/Stars';
import Text from '../ui/Text';

/** `action` is a control beside the stars. Other props are those of Card. */
export default function ReviewCard({ review, action, ...props }) {
  const { t } = useTranslation();
  const { firstName, stars, text, createdAt } = review;
  const name = firstName || t('product.anonymousReviewer');
  return (
    <Card gap="xs" {...props}>
      <ListItem
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatDate(createdAt)}
        trailing={<Stars value={stars} />}
        action={action}
      />
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
}
