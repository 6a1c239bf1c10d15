import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ListItem from '../ui/ListItem';
import Text from '../ui/Text';

export default function HelpTopicCard({ topic, figures }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const textKey = `help.topics.${topic.id}`;
  return (
    <Card>
      <ListItem
        icon={topic.icon}
        tone={topic.tone}
        title={t(`${textKey}.title`)}
        subtitle={t(`${textKey}.summary`, figures)}
        chevron={false}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        topic.paragraphs.map((name) => <Text key={name}>{t(`${textKey}.${name}`, figures)}</Text>)}
    </Card>
  );
}
