import { formatMoney } from '@fyeka/domain/money';

import Button from '../ui/Button';
import Card from '../ui/Card';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** One item of a queue: who (`title`), how much, any `children`, lines of `details` and the next step. */
export default function QueueCard({
  title,
  status,
  tone,
  amount,
  details,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <Card
      edge={tone}
      gap="xxs"
      role="group"
      aria-label={title}
      footer={<Button variant="secondary" size="small" label={actionLabel} onPress={onAction} />}
    >
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        <Pill label={status} tone={tone} />
      </Row>
      {amount !== undefined && <Text variant="figure">{formatMoney(amount)}</Text>}
      {children}
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="caption" color="secondary">
          {detail}
        </Text>
      ))}
    </Card>
  );
}
