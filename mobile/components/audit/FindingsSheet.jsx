import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

export default function FindingsSheet({ audit, onClose }) {
  const { t } = useTranslation();
  const { findings, findingCount } = audit;
  return (
    <Sheet visible title={t('audit.findings', { count: findingCount })} onClose={onClose}>
      <Text color="secondary">{t('audit.advice')}</Text>
      {findings.map(({ check, path, field, expected, actual }) => (
        <Card key={`${path} ${field}`} tone="neutral" gap="xxs">
          <Text variant="bodyStrong">{t(`audit.check.${check}`, { expected, actual })}</Text>
          <Text selectable variant="caption" color="secondary">
            {`${path} · ${field}`}
          </Text>
        </Card>
      ))}
      {findingCount > findings.length && (
        <Text color="secondary">{t('audit.truncated', { shownCount: findings.length })}</Text>
      )}
    </Sheet>
  );
}
