import { formatNumber } from '@fyeka/domain/money';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import ValueRow from '../ui/ValueRow';
import { countProblemRows } from './problemText';

const COLORS_BY_COUNT = { created: 'success', updated: 'transit', problemRows: 'danger' };
const COUNT_NAMES = ['created', 'updated', 'unchanged', 'problemRows'];

/** While `report` loads the card keeps its size, so the controls below it do not move. */
export default function ImportCounts({ report }) {
  const { t } = useTranslation();
  const counts = report && { ...report, problemRows: countProblemRows(report.problems) };
  return (
    <Card>
      {COUNT_NAMES.map((name) => (
        <ValueRow
          key={name}
          variant={counts?.[name] ? 'strong' : 'plain'}
          color={counts?.[name] ? COLORS_BY_COUNT[name] : undefined}
          label={t(`listingImport.counts.${name}`)}
          value={counts ? formatNumber(counts[name]) : '…'}
        />
      ))}
    </Card>
  );
}
